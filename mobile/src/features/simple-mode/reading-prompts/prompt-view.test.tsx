import { waitFor } from '@testing-library/react-native';

import { openScreenAt } from '../test/open-screen';

/** The phone asks for a reading of that type from 07:30. */
function askedFor(type, options = {}) {
  const arrange = ({ server, relative }) =>
    server.db
      .insertInto('readingPrompts')
      .values({ relativeId: relative.id, type, localTime: '07:30' })
      .execute();
  return openScreenAt('07:30', { arrange, ...options });
}

async function pressAll(phone, ...names) {
  for (const name of names) await phone.press(name);
}

function expectReadings({ caregiver, relative }, readings) {
  return waitFor(async () =>
    expect(await caregiver.get(`/readings?relativeId=${relative.id}`)).toMatchObject(readings),
  );
}

test('a blood pressure typed offline, one number at a time, arrives with its time', async () => {
  const family = await askedFor('bloodPressure');
  const { phone } = family;
  await phone.goOffline();

  await pressAll(phone, 'Type it in', ...'188', 'Continue', ...'102', 'Save');
  await phone.findByText('188/102');
  await family.moveTo('07:50');
  await phone.goOnline();

  await expectReadings(family, [
    { systolic: 188, diastolic: 102, enteredBy: 'relative', takenAt: '2027-03-01T07:30:00.000Z' },
  ]);
});

test("in Spanish, glucose is typed in the relative's unit, with a decimal comma", async () => {
  const family = await askedFor('glucose', { language: 'es', relative: { glucoseUnit: 'mmol/L' } });

  await pressAll(family.phone, 'Anotarla', ...'12,8', 'Guardar');

  await expectReadings(family, [{ glucoseMgDl: 231 }]);
});

test('a reading that was given is not asked for again', async () => {
  const family = await askedFor('glucose');
  await pressAll(family.phone, 'Type it in', ...'112', 'Save');
  await expectReadings(family, [{ glucoseMgDl: 112 }]);

  await family.addMedication({ name: 'Enalapril', times: ['08:45'] });

  await family.phone.findByText('No medicine now.');
  await family.phone.findByText('Next: 08:45');
  expect(family.phone.queryByRole('button')).toBeNull();
});

test('a number out of range is asked for again', async () => {
  const { phone } = await askedFor('bloodPressure');

  await pressAll(phone, 'Type it in', ...'18', 'Continue');

  expect(phone.getByRole('alert')).toHaveTextContent("18 can't be saved. Check it.");
  expect(phone.getByRole('heading', { name: 'High number' })).toBeOnTheScreen();
});

test('two numbers the wrong way round start again', async () => {
  const { phone } = await askedFor('bloodPressure');

  await pressAll(phone, 'Type it in', ...'80', 'Continue', ...'130', 'Save');

  expect(phone.getByRole('alert')).toHaveTextContent("80/130 can't be saved. Check it.");
  expect(phone.getByRole('heading', { name: 'High number' })).toBeOnTheScreen();
});

test('a dose takes the screen even from an open keypad', async () => {
  const { phone, moveTo } = await askedFor('glucose');
  await phone.press('Type it in');

  await moveTo('08:00');

  expect(phone.getByRole('button')).toHaveAccessibleName('I took it');
});

test('a request that is ignored goes after an hour', async () => {
  const { phone, moveTo } = await askedFor('glucose', { medications: [] });
  await moveTo('08:29');
  expect(phone.getByText('Please measure your glucose')).toBeOnTheScreen();

  await moveTo('08:30');

  expect(phone.queryByText('Please measure your glucose')).toBeNull();
});
