import { randomUUID } from 'node:crypto';

export const PASSWORD = 'seven green lanterns';

/** A caregiver's API client, who has consented unless `consent` is false. */
export async function signUp(server, { consent = true, ...account } = {}) {
  const details = {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    displayName: 'Lucía',
    ...account,
  };
  const { token } = await server.client().post('/auth/register', details);
  const client = server.client(token);
  if (consent) await client.put('/consent', { healthDataGranted: true, textVersion: 1 });
  const { id } = await client.get('/account');
  return { ...client, ...details, id };
}

/** The API client of a relative's phone. */
export async function linkPhone(server, caregiver, relative) {
  const { code } = await caregiver.post('/link-codes', { relativeId: relative.id });
  const redemption = { code, installId: randomUUID() };
  const { deviceToken } = await server.client().post('/link-codes/redeem', redemption);
  const client = server.client(deviceToken);
  return {
    ...client,
    /** Taps "I took it" on a screen that shows `dose`. */
    confirm: (dose, confirmedAt) =>
      client.post(`/doses/${dose.id}/confirm`, { confirmedAt, shown: dose }),
  };
}

/** Lucía, who looks after Carmen, whose phone is linked. They live in UTC unless told otherwise. */
export async function createFamily(server, relativeFields = {}) {
  const caregiver = await signUp(server);
  const relative = await caregiver.post('/relatives', {
    displayName: 'Carmen',
    timeZone: 'UTC',
    ...relativeFields,
  });
  const relativeId = relative.id;
  return {
    server,
    clock: server.clock,
    caregiver,
    relative,
    relativePhone: await linkPhone(server, caregiver, relative),
    addMedication: (fields = {}) =>
      caregiver.post('/medications', {
        relativeId,
        name: 'Metformin',
        doseText: '850 mg',
        times: ['09:00'],
        startDate: '2027-01-01',
        ...fields,
      }),
    dosesOn: (from, to = from) =>
      caregiver.get(`/doses?relativeId=${relativeId}&from=${from}&to=${to}`),
    /** A second caregiver in Carmen's circle. */
    async addSibling(account = {}) {
      const sibling = await signUp(server, { displayName: 'Pablo', ...account });
      const { code } = await caregiver.post('/invitations', { relativeId });
      await sibling.post('/invitations/redeem', { code });
      return sibling;
    },
  };
}
