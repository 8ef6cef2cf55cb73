import type { Language } from '@companion/core/fields';

/** `day` is null for the relative's today. */
export interface When {
  time: string;
  day: string | null;
}

const onDay = ({ day }: When) => (day ? ` on ${day}` : '');
const at = (when: When) => `at ${when.time}${onDay(when)}`;
const dose = (when: When) => `${when.time} dose${onDay(when)}`;

const en = {
  takenTitle: (name: string, due: When) => `Taken: ${name}'s ${dose(due)}`,
  confirmed: (when: When) => `Confirmed ${at(when)}.`,
  othersAreOpen: 'Another dose of that time is still unanswered.',
  missedTitle: (name: string, due: When) => `Missed: ${name}'s ${dose(due)}`,
  notConfirmed: (due: When) => `The ${dose(due)} was not confirmed.`,
  earlierToo: 'Earlier doses were not confirmed either.',
  lastHeard: (name: string, when: When) => `${name}'s phone was last heard from ${at(when)}.`,
  noPhone: (name: string) => `${name} has no phone linked.`,
  offPlanTitle: (name: string) => `${name} followed the old plan`,
  offPlan: (due: When) =>
    `The ${dose(due)} was taken as it was before the latest change. Check Today.`,
  refillTitle: (name: string) => `${name} needs a refill soon`,
  refill: 'A medication runs out within about a week. See which in Medications.',
  silentTitle: (name: string) => `No word from ${name}'s phone for a day`,
  silent: 'It may be switched off or have no connection.',
  dueTitle: 'Time for your medicine',
  due: (due: When) => `Tap to see your ${dose(due)}.`,
  zone: (city: string) => `Times are those of ${city}.`,
};

/** One o'clock is "la 1:00", and every other hour is plural. */
const las = ({ time, day }: When) =>
  `${/^0?1:/.test(time) ? 'la' : 'las'} ${time}${day ? ` del ${day}` : ''}`;

const es: Texts = {
  takenTitle: (name, due) => `Tomada: ${name}, toma de ${las(due)}`,
  confirmed: (when) => `A ${las(when)} quedó confirmada.`,
  othersAreOpen: 'Falta confirmar otra toma de esa hora.',
  missedTitle: (name, due) => `Sin confirmar: ${name}, toma de ${las(due)}`,
  notConfirmed: (due) => `La toma de ${las(due)} no se confirmó.`,
  earlierToo: 'También hay tomas anteriores sin confirmar.',
  lastHeard: (name, when) => `El teléfono de ${name} se conectó a ${las(when)} por última vez.`,
  noPhone: (name) => `${name} no tiene un teléfono vinculado.`,
  offPlanTitle: (name) => `${name} siguió el plan anterior`,
  offPlan: (due) => `La toma de ${las(due)} se hizo como era antes del último cambio. Revisa Hoy.`,
  refillTitle: (name) => `${name} necesita reponer un medicamento`,
  refill: 'Queda para una semana o menos. Mira cuál es en Medicamentos.',
  silentTitle: (name) => `Un día sin noticias del teléfono de ${name}`,
  silent: 'Puede estar apagado o sin conexión.',
  dueTitle: 'Es hora de su medicamento',
  due: (due) => `Su toma de ${las(due)} está pendiente. Toque para verla.`,
  zone: (city) => `Horas de ${city}.`,
};

export type Texts = typeof en;
export const texts: Record<Language, Texts> = { en, es };
