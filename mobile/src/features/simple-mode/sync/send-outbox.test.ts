import { answer, syncedPhone } from '../test/headless-phone';
import { at } from '../test/plans';

/** 09:00 and 21:00 were both confirmed offline, and the network is back. */
async function twoTapsWaiting() {
  const family = await syncedPhone({ times: ['09:00', '21:00'] });
  const { phone, network, clock } = family;
  network.goOffline();
  await clock.advanceTo(at('09:05'));
  await phone.tapAndSync();
  await clock.advanceTo(at('21:05'));
  await phone.tapAndSync();
  network.goOnline();

  const [first] = await phone.outbox();
  return {
    ...family,
    answerFirstTap: (reply) =>
      phone.intercept((path, pass) => (path.includes(first.dose.id) ? reply(pass) : pass())),
    statuses: async () => (await family.dosesOn('2027-03-01')).map(({ status }) => status),
  };
}

test('taps made offline arrive with their own times', async () => {
  const { phone, dosesOn } = await twoTapsWaiting();

  await phone.sync();

  expect(await dosesOn('2027-03-01')).toMatchObject([
    { status: 'taken', confirmedAt: '2027-03-01T09:05:00.000Z' },
    { status: 'taken', confirmedAt: '2027-03-01T21:05:00.000Z' },
  ]);
  expect(await phone.outbox()).toEqual([]);
});

test('a refused tap does not block the next', async () => {
  const { phone, answerFirstTap, statuses } = await twoTapsWaiting();
  answerFirstTap(() => answer(400, { code: 'outside_dose_window', message: 'No.' }));

  await phone.sync();

  expect(await statuses()).toEqual(['missed', 'taken']);
  expect(await phone.outbox()).toMatchObject([{ state: 'refused' }]);
});

test('a tap that the server fails on waits, and does not block the next', async () => {
  const { phone, answerFirstTap, statuses } = await twoTapsWaiting();
  answerFirstTap(() => answer(500, { code: 'server_error', message: 'Broken.' }));

  await phone.sync();

  expect(await statuses()).toEqual(['missed', 'taken']);
  expect(await phone.outbox()).toMatchObject([{ state: 'queued' }]);
});

test.each([
  { from: 'a Wi-Fi sign-in page', status: 200, body: '<html>Sign in</html>' },
  { from: 'a proxy', status: 404, body: '<html>Not found</html>' },
  { from: 'a rate limit', status: 429, body: { code: 'too_many_tries', message: 'Wait.' } },
])('a tap answered by $from is sent again later', async ({ status, body }) => {
  const { phone, answerFirstTap, statuses } = await twoTapsWaiting();
  answerFirstTap(() => answer(status, body));
  await phone.sync();

  phone.stopIntercepting();
  await phone.sync();

  expect(await statuses()).toEqual(['taken', 'taken']);
});

test('a tap whose reply was lost is announced once', async () => {
  const { phone, network, answerFirstTap, caregiver } = await twoTapsWaiting();
  answerFirstTap((pass) => pass().then(network.goOffline).then(pass));
  await phone.sync();

  network.goOnline();
  phone.stopIntercepting();
  await phone.sync();

  const notices = await caregiver.get('/notices');
  expect(notices.filter(({ data }) => data.type === 'dose_taken')).toHaveLength(2);
});
