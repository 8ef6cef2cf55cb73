/** Has the relative's phone report that it holds the newest plan and that all is well with it. */
export async function reportPhone({ relativePhone, server, relative }, fields = {}) {
  const { planVersion } = await server.db
    .selectFrom('relatives')
    .select('planVersion')
    .where('id', '=', relative.id)
    .executeTakeFirstOrThrow();
  await relativePhone.put('/phone/report', {
    planVersion,
    remindersAllowed: true,
    exactAlarmsAllowed: true,
    remindersUntil: '2027-03-30T00:00:00Z',
    clock: server.clock.now(),
    utcOffsetMin: 0,
    language: 'en',
    pushToken: 'ExponentPushToken[carmen]',
    ...fields,
  });
}
