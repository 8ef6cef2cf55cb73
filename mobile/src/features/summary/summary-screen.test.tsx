import { moveClocks, newFamily, openCaregiverPhone } from '../../../test/kit';
import { shareSummary, takeTenAndMissTwo } from '../../../test/visits';

const openSummary = (family, options) =>
  openCaregiverPhone(family, { path: '/summary', ...options });

/** Its news refreshes a screen whatever the screen itself does. */
function silenceLiveConnection({ server }) {
  server.WebSocket = jest.fn(() => ({ close: jest.fn() }));
}

test('with no due doses, adherence is a dash', async () => {
  const phone = await openSummary(await newFamily());

  expect(await phone.findByRole('heading', { name: '—' })).toBeOnTheScreen();
  expect(phone.getByText('No doses were due on these dates.')).toBeOnTheScreen();
});

test('in Spanish, 10 taken, 2 missed and 1 skipped are 83%, with the skipped one apart', async () => {
  const family = await newFamily();
  const pending = await takeTenAndMissTwo(family);
  await family.caregiver.post(`/doses/${pending.id}/skip`, { reason: 'Análisis' });

  const phone = await openSummary(family, { language: 'es' });

  expect(await phone.findByRole('heading', { name: '83 %' })).toBeOnTheScreen();
  expect(phone.getByRole('heading', { name: 'Tomas omitidas' })).toBeOnTheScreen();
  expect(phone.getByText('850 mg · Análisis · 13 mar')).toBeOnTheScreen();
});

test('left open overnight, the last 30 days move by a day', async () => {
  const family = await newFamily({ timeZone: 'Europe/Madrid' });
  const phone = await openSummary(family, { prepare: silenceLiveConnection });
  await phone.findByText('Jan 31, 2027 – Mar 1, 2027');

  await moveClocks(family.server, '2027-03-01T23:00:00Z');

  expect(await phone.findByText('Feb 1, 2027 – Mar 2, 2027')).toBeOnTheScreen();
});

test('other dates can be chosen', async () => {
  const family = await newFamily();
  await takeTenAndMissTwo(family);
  const phone = await openSummary(family);

  await phone.press('Other');
  await phone.type('First day', '2027-03-10');
  await phone.type('Last day', '2027-03-11');
  await phone.press('Show the summary');

  expect(await phone.findByText('1 of 2 doses confirmed as taken.')).toBeOnTheScreen();
});

test('dates in the wrong order get a message', async () => {
  const phone = await openSummary(await newFamily());

  await phone.press('Other');
  await phone.type('Last day', '2026-01-01');
  await phone.press('Show the summary');

  expect(await phone.findByText('The end is before the start.')).toBeOnTheScreen();
});

test("the PDF is in the language chosen at export, not the phone's", async () => {
  const phone = await openSummary(await newFamily());

  const { html, fileName } = await shareSummary(phone, 'Español');

  expect(fileName).toBe('Resumen médico - Carmen - 2027-03-01.pdf');
  expect(html).toContain('Adherencia (autodeclarada)');
  expect(html).toContain('no sustituye el consejo médico');
});

test("offline, yesterday's summary can still be shared, with its own dates", async () => {
  const family = await newFamily();
  const phone = await openSummary(family);
  await phone.findByText('Jan 31, 2027 – Mar 1, 2027');
  await phone.goOffline();
  await moveClocks(family.server, '2027-03-02T09:00:00Z');

  const { html } = await shareSummary(phone);

  expect(html).toContain('Prepared on Mar 1, 2027');
});

test('after sharing, the question stays until it is closed', async () => {
  const phone = await openSummary(await newFamily());
  await shareSummary(phone);

  await phone.press('Done');

  expect(phone.queryByText('Which language does the doctor read?')).toBeNull();
});

test('a share that fails says so', async () => {
  const phone = await openSummary(await newFamily());
  phone.services.sharing.fail();

  await phone.press('Share as PDF');
  await phone.press('Share');

  expect(await phone.findByText("The PDF couldn't be shared. Try again.")).toBeOnTheScreen();
});
