import { openCaregiverPhone } from '../../../../test/kit';

export function openMedications(family, language = 'en') {
  return openCaregiverPhone(family, { path: '/medications', language });
}

/** The empty form, with a name and a dose typed in. */
export async function startMedication(family, name, doseText, language = 'en') {
  const phone = await openMedications(family, language);
  await phone.press(/^(Add a|Añadir).* medica/);
  await phone.type(/^(Name|Nombre)$/, name);
  await phone.type(/^(Dose|Dosis)$/, doseText);
  return phone;
}

export async function editMetformin(family, language = 'en') {
  const phone = await openMedications(family, language);
  await phone.press(/^Metformin/);
  await phone.findByDisplayValue('Metformin');
  return phone;
}

/** Presses Save, and gives the message that says it worked. */
export async function save(phone) {
  await phone.press(/^(Save|Guardar)$/);
  return phone.findByText(/^(Saved|Guardado)\./);
}

export function medicationsOf({ caregiver, relative }) {
  return caregiver.get(`/medications?relativeId=${relative.id}`);
}
