import type { Language } from './fields.ts';

export interface Passage {
  title: string;
  text: string;
}

export const CONSENT_TOPICS = ['what', 'where', 'who', 'pushes', 'never', 'control'] as const;
export const FURTHER_TOPICS = ['account', 'crashes', 'afterDeleting'] as const;
export type PrivacyTopic = (typeof CONSENT_TOPICS | typeof FURTHER_TOPICS)[number];

/**
 * The app and the public privacy page both show this. A caregiver agrees to `CONSENT_TOPICS`, so
 * raise `CONSENT_TEXT_VERSION` when their meaning changes. That records which text each caregiver
 * agreed to; it doesn't ask anyone again.
 */
export const PRIVACY_TEXT: Record<Language, Record<PrivacyTopic, Passage>> = {
  en: {
    what: {
      title: 'What is stored',
      text: "Your relative's medications, doses, appointments and readings, with your notes and who recorded them. Also their name, time zone and phone number, and whether their phone is connected and ready to ring.",
    },
    where: {
      title: 'Where it is kept',
      text: "On this service's server. The caregivers' phones keep a copy, and your relative's keeps their own plan, so that they work offline. A health card photo never leaves the phone that took it. An appointment that you add to your calendar goes wherever that calendar is synced.",
    },
    who: {
      title: 'Who sees it',
      text: "You, and the caregivers in your relative's care circle. Your relative's app has no password, so whoever can use their phone sees their doses and appointments. The data is encrypted on its way, but not end to end, so whoever runs the server can reach it.",
    },
    pushes: {
      title: 'What alerts carry',
      text: "Alerts pass through the push services of Expo and of Apple or Google. They carry your relative's name and time zone, a time and what happened, such as a dose not confirmed. They never name a medicine or a reading.",
    },
    never: {
      title: 'What never happens',
      text: 'There is no advertising, no location tracking and no sale of data.',
    },
    control: {
      title: 'You decide',
      text: 'It stays until it is deleted. In More you can export it, withdraw your consent, and delete the data of the relatives whose care circles you own. Their name, time zone and phone stay until you remove them. Deleting one medication keeps its history.',
    },
    account: {
      title: 'Your account',
      text: 'The server keeps your name, e-mail address, phone number, language and time zone, what it needs to check your sign-in, and an address for sending alerts to each phone. Your password is kept only as a hash. Your care circles see your name and e-mail address, and the mail service that sends your codes sees the address. If you own a circle, the phone of that relative shows your name.',
    },
    crashes: {
      title: 'Crash reports',
      text: "The app may report crashes, and how long screens take to open, to Sentry. A report holds the place in the app's code and the versions of the app and the system. It holds no name and no health data.",
    },
    afterDeleting: {
      title: 'After deleting',
      text: "Deleted data leaves the server's database at once, and each phone when it next connects. It can remain in the server's backups until they expire. Files that you shared stay where you sent them.",
    },
  },
  es: {
    what: {
      title: 'Qué se guarda',
      text: 'Los medicamentos, las tomas, las citas y las mediciones de tu familiar, con tus notas y quién los registró. También su nombre, su zona horaria y su número de teléfono, y si su teléfono está conectado y listo para sonar.',
    },
    where: {
      title: 'Dónde se guarda',
      text: 'En el servidor de este servicio. Los teléfonos de quienes cuidan guardan una copia, y el de tu familiar, su propio plan, para funcionar sin conexión. La foto de la tarjeta de salud nunca sale del teléfono que la tomó. Una cita que añadas a tu calendario irá adonde este se sincronice.',
    },
    who: {
      title: 'Quién lo ve',
      text: 'Tú y las personas del círculo de cuidados de tu familiar. Su aplicación no tiene contraseña, así que quien pueda usar su teléfono ve sus tomas y sus citas. Los datos viajan cifrados, pero no de extremo a extremo, así que quien administra el servidor puede acceder a ellos.',
    },
    pushes: {
      title: 'Qué llevan los avisos',
      text: 'Los avisos pasan por los servicios de Expo y de Apple o Google. Llevan el nombre y la zona horaria de tu familiar, una hora y lo que ocurrió, como una toma sin confirmar. Nunca nombran un medicamento ni una medición.',
    },
    never: {
      title: 'Lo que nunca ocurre',
      text: 'No hay publicidad, rastreo de la ubicación ni venta de datos.',
    },
    control: {
      title: 'Tú decides',
      text: 'Los datos se conservan hasta que se eliminan. En Más puedes exportarlos, retirar tu consentimiento y eliminar los de los familiares de cuyo círculo eres titular. Su nombre, zona horaria y teléfono se conservan hasta que los quites. Eliminar un medicamento conserva su historial.',
    },
    account: {
      title: 'Tu cuenta',
      text: 'El servidor guarda tu nombre, correo, número de teléfono, idioma y zona horaria, lo necesario para comprobar tu inicio de sesión y una dirección para enviar avisos a cada teléfono. De tu contraseña solo se guarda un hash. Tus círculos de cuidados ven tu nombre y tu correo, y el servicio que te envía los códigos ve tu correo. Si eres titular de un círculo, el teléfono de ese familiar muestra tu nombre.',
    },
    crashes: {
      title: 'Informes de fallos',
      text: 'La aplicación puede informar a Sentry de sus fallos y de cuánto tardan en abrirse las pantallas. Un informe contiene el lugar del código y las versiones de la aplicación y del sistema. No contiene nombres ni datos de salud.',
    },
    afterDeleting: {
      title: 'Después de eliminar',
      text: 'Lo eliminado desaparece al instante de la base de datos del servidor, y de cada teléfono cuando vuelve a conectarse. Puede quedar en las copias de seguridad del servidor hasta que caduquen. Los archivos que compartiste siguen donde los enviaste.',
    },
  },
};
