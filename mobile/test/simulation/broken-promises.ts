/** Whatever went wrong in a month, once everything has settled. */
export async function brokenPromises({ family, caregivers, diary }) {
  const { db, logs } = family.server;
  const doses = await db.selectFrom('doses').selectAll().execute();
  const alerts = await db
    .selectFrom('notices')
    .selectAll()
    .where('type', '=', 'dose_missed')
    .execute();

  function isRecorded({ dose: { id }, confirmedAt }) {
    const dose = doses.find((one) => one.id === id);
    return dose?.source === 'caregiver' || dose?.confirmedAt === confirmedAt;
  }

  function isAlertedOnce(dose) {
    const alertsTo = ({ id }) =>
      alerts.filter((one) => one.doseId === dose.id && one.caregiverId === id);
    return caregivers.every((caregiver) => alertsTo(caregiver).length === 1);
  }

  const isUnconfirmed = ({ status, deadlineAt }) =>
    ['pending', 'missed'].includes(status) && deadlineAt <= family.clock.now();

  return {
    lostTaps: [...diary.taps.values()].filter((tap) => !isRecorded(tap)),
    offeredAgain: diary.offeredAgain,
    notAlertedOnce: [...doses].filter((dose) => isUnconfirmed(dose) && !isAlertedOnce(dose)),
    serverErrors: [...logs].filter((line) => JSON.parse(line).err),
  };
}
