import { newFamily, openCaregiverPhone, openRelativePhone } from '../../../test/kit';
import { openScreenAt } from './test/open-screen';

const mockLoaded = new Set();
jest.mock('react-native-wagmi-charts', () => {
  mockLoaded.add('charts');
  return jest.requireActual('react-native-wagmi-charts');
});
// Only the PDF uses this library, so it is loaded exactly when the PDF's code is.
jest.mock('escape-html', () => {
  mockLoaded.add('PDF');
  return jest.requireActual('escape-html');
});

test('chart and PDF code is loaded by opening the summary, not by starting simple mode', async () => {
  const family = await newFamily();

  const relativePhone = await openRelativePhone(family);
  await relativePhone.findByText(/^No medicine now/);
  expect(mockLoaded).toEqual(new Set());

  const caregiverPhone = await openCaregiverPhone(family, { path: '/summary' });
  await caregiverPhone.findByRole('button', { name: 'Share as PDF' });
  expect(mockLoaded).toEqual(new Set(['charts', 'PDF']));
});

test('the Dose screen opens while neither the server nor the push service answers', async () => {
  const { phone } = await openScreenAt('09:05');
  const neverAnswer = () => new Promise(() => undefined);
  phone.services.server.fetch = neverAnswer;
  phone.services.push.token = neverAnswer;

  await phone.reopen();

  expect(await phone.findByRole('button', { name: 'I took it' })).toBeOnTheScreen();
});
