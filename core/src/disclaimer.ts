import type { Language } from './fields.ts';

/** Shown word for word in the app, the doctor summary and the public pages. */
export const DISCLAIMER: Record<Language, string> = {
  en: 'This app does not replace medical advice and does not diagnose. It shows only what the family has recorded. Ask a doctor or pharmacist before changing any medication.',
  es: 'Esta aplicación no sustituye el consejo médico ni hace diagnósticos. Solo muestra lo que ha registrado la familia. Antes de cambiar un medicamento, hay que consultar a un profesional de la salud.',
};
