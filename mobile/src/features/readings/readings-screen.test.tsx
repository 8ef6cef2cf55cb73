import { moveClocks, openCaregiverPhone } from '../../../test/kit';
import { drawnLines, familyWithReadings, glucose, pressure } from './test/readings';

const openReadings = (family) => openCaregiverPhone(family, { path: '/readings' });

const MARCH = [
  pressure(145, 91, '2027-03-01'),
  pressure(128, 79, '2027-03-02'),
  pressure(130, 85, '2027-03-30'),
];

test('the line puts day 2 at 1/29 of the way from day 1 to day 30', async () => {
  const phone = await openReadings(await familyWithReadings(MARCH));

  const [systolic] = await drawnLines(phone);

  expect(systolic.map(([x]) => x)).toEqual([3.75, 13.75, 293.75]);
});

test('a screen reader hears a summary of the chart', async () => {
  const phone = await openReadings(await familyWithReadings(MARCH));

  expect(await phone.findByRole('img', { name: /chart/ })).toHaveAccessibleName(
    'Blood pressure: chart of the last 30 days, with 3 readings. ' +
      'Systolic starts at 145, ends at 130 and ranges from 128 to 145 mmHg. ' +
      'Diastolic starts at 91, ends at 85 and ranges from 79 to 91 mmHg.',
  );
});

test('min, average and max follow the chosen period', async () => {
  const phone = await openReadings(
    await familyWithReadings([...MARCH, pressure(160, 70, '2027-01-15')]),
  );

  await phone.press('90 days');

  expect(phone.getByText('Min').parent).toHaveTextContent('Min128/70');
  expect(phone.getByText('Average').parent).toHaveTextContent('Average141/81');
  expect(phone.getByText('Max').parent).toHaveTextContent('Max160/91');
});

test('the period moves on at midnight while the screen stays open', async () => {
  const family = await familyWithReadings(MARCH);
  const phone = await openReadings(family);
  await phone.findByText('3 readings');

  await moveClocks(family.server, '2027-03-31T00:00:00Z');

  expect(await phone.findByText('2 readings')).toBeOnTheScreen();
});

test('the list says who entered each reading, newest first', async () => {
  const family = await familyWithReadings([glucose(101, '2027-03-28')]);
  const relativeId = family.relative.id;
  const sibling = await family.addSibling();
  await sibling.post('/readings', { relativeId, ...glucose(102, '2027-03-29') });
  await family.relativePhone.post('/readings', { relativeId, ...glucose(103, '2027-03-30') });

  const phone = await openReadings(family);
  await phone.findByText('3 readings');

  const [newest, middle, oldest] = await phone.findAllByRole('button', { name: /^10\d mg/ });
  expect(newest).toHaveTextContent(/103.*Today, 09:00 · by Carmen/);
  expect(middle).toHaveTextContent(/102.*by Pablo/);
  expect(oldest).toHaveTextContent(/101.*by you/);
});

test('a period with no reading says so, and lists the latest', async () => {
  const phone = await openReadings(await familyWithReadings([glucose(112, '2026-06-01')]));

  expect(await phone.findByText('No readings in the last 30 days')).toBeOnTheScreen();
  expect(await phone.findByRole('button', { name: /^112 mg/ })).toBeOnTheScreen();
});

test('readings that are too old for the charts can still be reached', async () => {
  const family = await familyWithReadings([glucose(98, '2026-12-30'), glucose(99, '2026-12-31')]);
  const phone = await openReadings(family);
  await phone.press('Glucose');

  await phone.press('90 days');
  await phone.press('Earlier readings');

  expect(await phone.findByText('98 mg/dL')).toBeOnTheScreen();
  expect(phone.queryByText('99 mg/dL')).toBeNull();
});

test('offline, the other type of reading still shows, with its age', async () => {
  const phone = await openReadings(
    await familyWithReadings([...MARCH, glucose(112, '2027-03-29')]),
  );
  await phone.findByText('3 readings');

  await phone.goOffline();
  await phone.press('Glucose');

  expect(await phone.findByText('112 mg/dL')).toBeOnTheScreen();
  expect(phone.getByText(/^Offline, last updated/)).toBeOnTheScreen();
});

test('changing the unit converts the saved readings', async () => {
  const phone = await openReadings(await familyWithReadings([glucose(101, '2027-03-29')]));

  await phone.press('mg/dL, change the unit');
  await phone.press(/^mmol/);

  expect(await phone.findByText('5.6 mmol/L')).toBeOnTheScreen();
});
