import { syncedPhone } from '../test/headless-phone';
import { at } from '../test/plans';

const timesOf = (reminders) => reminders.map((one) => one.at.toISOString().slice(5, 16));
const inWords = (reminders) =>
  reminders.map((one) => `${one.at.toISOString().slice(5, 16)} ${one.title}`);

test('a dose within a day rings three times, and a later one once', async () => {
  const { reminders } = await syncedPhone();

  expect(inWords(reminders.scheduled.slice(0, 5))).toEqual([
    '03-01T09:00 Time for your 09:00 medicine',
    '03-01T09:10 Did you take your 09:00 medicine?',
    '03-01T09:20 Did you take your 09:00 medicine?',
    '03-02T09:00 Time for your 09:00 medicine',
    '03-03T09:00 Time for your 09:00 medicine',
  ]);
});

test("reminders speak the phone's language", async () => {
  const { reminders } = await syncedPhone({}, { language: 'es' });

  expect(reminders.scheduled[0].title).toBe('Es hora de su medicina de las 09:00');
});

test('no reminder names the medicine or its dose', async () => {
  const { reminders } = await syncedPhone();

  expect(reminders.scheduled).toHaveLength(33);
  expect(JSON.stringify(reminders.scheduled)).not.toMatch(/Metformin|850 mg/);
});

test('after a force stop, each coming dose time is scheduled once, even offline', async () => {
  const { phone, reminders, network } = await syncedPhone({ endDate: '2027-03-03' });
  reminders.dropAlarms();
  network.goOffline();

  phone.restart();
  await phone.sync();

  expect(timesOf(reminders.scheduled.filter(({ title }) => title.startsWith('Time')))).toEqual([
    '03-01T09:00',
    '03-02T09:00',
    '03-03T09:00',
  ]);
});

test('a 09:00 dose confirmed offline at 08:55 never rings', async () => {
  const { phone, reminders, network, clock } = await syncedPhone();
  network.goOffline();
  await clock.advanceTo(at('08:55'));

  await phone.tapAndSync();
  await clock.advanceTo(at('23:00'));

  expect(reminders.rung).toEqual([]);
});

test('confirming stops the repeats and clears the tray', async () => {
  const { phone, reminders, clock } = await syncedPhone();
  await clock.advanceTo(at('09:05'));

  await phone.tapAndSync();
  await clock.advanceTo(at('10:00'));

  expect(timesOf(reminders.rung)).toEqual(['03-01T09:00']);
  expect(await reminders.displayedIds()).toEqual([]);
});

test('a dose time keeps ringing, and stays in the tray, until its last medicine is confirmed', async () => {
  const { phone, reminders, clock, addMedication } = await syncedPhone();
  await addMedication({ name: 'Enalapril' });
  await phone.sync();
  await clock.advanceTo(at('09:05'));

  await phone.tapAndSync();
  await clock.advanceTo(at('10:00'));

  expect(timesOf(reminders.rung)).toEqual(['03-01T09:00', '03-01T09:10', '03-01T09:20']);
  expect(await reminders.displayedIds()).toHaveLength(3);
});

test('the reminders of a medication paused while offline go at the next sync', async () => {
  const { phone, reminders, edit, caregiver, relative, clock } = await syncedPhone();
  const status = () => caregiver.get(`/phone-status?relativeId=${relative.id}`);
  await edit({ paused: true });
  await clock.advanceTo(at('06:30'));
  expect((await status()).concerns).toEqual(['old_plan']);

  await phone.sync();

  expect(reminders.scheduled).toEqual([]);
  expect((await status()).concerns).toEqual([]);
});

test('ten medicines at four times a day fill 64 places, nearest first, with none skipped', async () => {
  const times = ['08:00', '12:00', '16:00', '20:00'];
  const { phone, reminders, addMedication } = await syncedPhone({ times });
  await Promise.all([...'BCDEFGHIJ'].map((name) => addMedication({ name, times })));

  await phone.sync();

  // 13 days and three more times, beside today's eight repeats.
  const firstRings = timesOf(reminders.scheduled.filter(({ title }) => title.startsWith('Time')));
  expect(reminders.scheduled).toHaveLength(64);
  expect(new Set(firstRings).size).toBe(55);
  expect(inWords(reminders.scheduled.slice(-2))).toEqual([
    '03-14T16:00 Time for your 16:00 medicine',
    '03-14T20:00 Open the app to keep getting your reminders',
  ]);
});

test('the server is told how far the reminders reach', async () => {
  const { phone } = await syncedPhone({ times: ['08:00', '12:00', '16:00', '20:00'] });

  const report = JSON.parse(phone.services.server.requests.at(-1).body);

  expect(report.remindersUntil).toBe('2027-03-14T16:00:00.000Z');
});

test('when the plan runs out, a last reminder rings at the usual time', async () => {
  const { reminders } = await syncedPhone();

  expect(inWords(reminders.scheduled.slice(-2))).toEqual([
    '03-30T09:00 Time for your 09:00 medicine',
    '03-31T09:00 Open the app to keep getting your reminders',
  ]);
});

test('an appointment rings the evening before, without its title', async () => {
  const { phone, reminders, caregiver, relative } = await syncedPhone({ paused: true });
  const appointment = { title: 'Oncology', startAt: at('10:30', 5), durationMin: 30 };
  await caregiver.post('/appointments', { ...appointment, relativeId: relative.id });

  await phone.sync();

  expect(inWords(reminders.scheduled)[0]).toBe(
    '03-04T19:00 You have an appointment tomorrow at 10:30',
  );
  expect(JSON.stringify(reminders.scheduled)).not.toContain('Oncology');
});

test('two readings asked for at one time ring once', async () => {
  const { phone, reminders, server, relative } = await syncedPhone({ paused: true });
  const daily = { relativeId: relative.id, localTime: '07:30' };
  const prompts = [
    { ...daily, type: 'glucose' },
    { ...daily, type: 'bloodPressure' },
  ];
  await server.db.insertInto('readingPrompts').values(prompts).execute();
  server.clock.set(at('07:00'));

  await phone.sync();

  expect(inWords(reminders.scheduled.slice(0, 2))).toEqual([
    '03-01T07:30 Time for your 07:30 reading',
    '03-02T07:30 Time for your 07:30 reading',
  ]);
});
