import { openCaregiverPhone } from '../../../../test/kit';
import { familyWithReadings, glucose, pressure } from '../test/readings';

async function openForm(family, button, options = {}) {
  const phone = await openCaregiverPhone(family, { path: '/readings?type=glucose', ...options });
  await phone.press(button);
  return phone;
}

test('in Spanish, "12,8" mmol/L is stored in mg/dL and shown as typed', async () => {
  const family = await familyWithReadings([], { glucoseUnit: 'mmol/L' });
  const phone = await openForm(family, 'Añadir medición', { language: 'es' });

  await phone.type('Nivel de glucosa', '12,8');
  await phone.press('En ayunas');
  await phone.press('Guardar');

  expect(await phone.findByText('12,8 mmol/L')).toBeOnTheScreen();
  expect(await family.savedReadings()).toMatchObject([{ glucoseMgDl: 231, context: 'fasting' }]);
});

test('after saving a reading of the other type, that type is shown', async () => {
  const phone = await openForm(await familyWithReadings([]), 'Add a reading');

  await phone.findByLabelText('Glucose level');
  await phone.press('Blood pressure');
  await phone.type('Systolic', '130');
  await phone.type('Diastolic', '85');
  await phone.type('Pulse (optional)', '72');
  await phone.press('Save');

  expect(await phone.findByRole('button', { name: /^130\/85 mmHg.*Pulse 72/ })).toBeOnTheScreen();
});

test('a value that is changed after a lost answer is the one that is saved', async () => {
  const family = await familyWithReadings([]);
  let losesAnswers = true;
  function prepare({ server }) {
    const { fetch } = server;
    server.fetch = async (url, request) => {
      const answer = await fetch(url, request);
      if (losesAnswers && url.endsWith('/readings')) throw new TypeError('Network request failed');
      return answer;
    };
  }
  const phone = await openForm(family, 'Add a reading', { prepare });
  await phone.type('Glucose level', '112');
  await phone.press('Save');
  await phone.findByText(/^Can't reach the server/);

  losesAnswers = false;
  await phone.type('Glucose level', '121');
  await phone.press('Save');

  await phone.findByText('Reading saved');
  expect(await family.savedReadings()).toMatchObject([{ glucoseMgDl: 121 }]);
});

test('a corrected reading shows in the list', async () => {
  const family = await familyWithReadings([pressure(130, 85, '2027-03-29')]);
  const phone = await openForm(family, /^130\/85 mmHg/, { path: '/readings' });

  await phone.type('Systolic', '138');
  await phone.press('Save');

  expect(
    await phone.findByRole('button', { name: /^138\/85 mmHg.*Yesterday, 09:00/ }),
  ).toBeOnTheScreen();
});

test('a reading is deleted after one question, even with an unsaved change', async () => {
  const family = await familyWithReadings([glucose(112, '2027-03-29')]);
  const phone = await openForm(family, /^112 mg/);
  await phone.type('Glucose level', '1');

  await phone.press('Delete reading');
  await phone.press('Delete');

  expect(await phone.findByText('No readings in the last 30 days')).toBeOnTheScreen();
  expect(await family.savedReadings()).toEqual([]);
});
