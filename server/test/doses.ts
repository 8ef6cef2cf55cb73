/** A family's doses on some days, each in a line such as '2027-03-01 09:00 taken'. */
export async function linesOn(family, from, to = from) {
  const doses = await family.dosesOn(from, to);
  return doses.map(({ localDate, localTime, status }) => `${localDate} ${localTime} ${status}`);
}

export function medicationsOf({ caregiver, relative }) {
  return caregiver.get(`/medications?relativeId=${relative.id}`);
}

/** Saves changes over the family's first medication, as it now is. */
export async function editMedication(family, changes) {
  const [medication] = await medicationsOf(family);
  return family.caregiver.put(`/medications/${medication.id}`, { ...medication, ...changes });
}

/** Moves the clock, and has the relative tap then. */
export async function takeAt({ clock, relativePhone }, dose, instant) {
  await clock.advanceTo(instant);
  return relativePhone.confirm(dose, instant);
}

/** The types of the notices written for the caregiver, oldest first. */
export async function noticeTypesOf({ server, caregiver }) {
  const notices = await server.db
    .selectFrom('notices')
    .select('type')
    .where('caregiverId', '=', caregiver.id)
    .orderBy('id')
    .execute();
  return notices.map(({ type }) => type);
}
