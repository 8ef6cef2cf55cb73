import { act } from '@testing-library/react-native';

import { newFamily, openRelativePhone } from '../../../../test/kit';
import { openScreenAt } from '../test/open-screen';
import { at } from '../test/plans';

const addEyeDoctor = ({ caregiver, relative }) =>
  caregiver.post('/appointments', {
    relativeId: relative.id,
    title: 'Eye doctor',
    place: 'Health centre',
    startAt: at('17:30'),
  });

const textsOn = (phone) => phone.getAllByText(/./).map((text) => text.props.children);

test('a due dose shows its time, name, dose and notes, and one button', async () => {
  const { phone } = await openScreenAt('08:55', { medications: [{ notes: 'With breakfast' }] });

  expect(textsOn(phone)).toEqual([
    'Carmen',
    'Monday 08:55',
    '09:00',
    'Metformin',
    '850 mg',
    'With breakfast',
    'I took it',
  ]);
  expect(phone.getAllByRole('button')).toHaveLength(1);
});

test("with nothing due, it shows the next time and today's appointment, and no button", async () => {
  const { phone } = await openScreenAt('07:00', { arrange: addEyeDoctor });

  expect(textsOn(phone).slice(2)).toEqual([
    'No medicine now.',
    'Next: 09:00',
    'Today at 17:30',
    'Eye doctor',
    'Health centre',
  ]);
  expect(phone.queryByRole('button')).toBeNull();
});

test('a missed dose is a question, with whom to call', async () => {
  const { phone } = await openScreenAt('11:00', { arrange: addEyeDoctor });

  expect(textsOn(phone).slice(2, 8)).toEqual([
    'Did you take this at 09:00?',
    'Metformin',
    '850 mg',
    'If not, call Lucía.',
    'Next: tomorrow, 09:00',
    'Today at 17:30',
  ]);
});

test("the header keeps the relative's time, whatever zone the phone is set to", async () => {
  const relative = { timeZone: 'Asia/Tokyo' };
  const { phone } = await openScreenAt('16:30', { relative, medications: [] });

  expect(phone.getByText('Tuesday 01:30')).toBeOnTheScreen();
});

test('in Spanish, a tap shows "Hecho" and the next time, and then what was taken', async () => {
  const medications = [{ name: 'Metformina', times: ['09:00', '21:00'] }];
  const { phone } = await openScreenAt('09:05', { medications, language: 'es' });

  await phone.press('Ya lo tomé');

  await phone.findByRole('heading', { name: 'Hecho' });
  expect(textsOn(phone).slice(1)).toEqual(['Lunes 09:05', 'Hecho', 'Metformina', 'Próxima: 21:00']);
  expect(await phone.findByText('Ya tomó su Metformina de las 09:00')).toBeOnTheScreen();
});

test('when the plan runs out, it says whom to call', async () => {
  const { phone, moveTo } = await openScreenAt('07:00');
  await phone.goOffline();

  await moveTo('09:00', 31);

  expect(phone.getByRole('heading', { name: 'Please call Lucía.' })).toBeOnTheScreen();
});

test('a clock that is half a day behind gets no dose, and says so', async () => {
  const { phone } = await openScreenAt('21:05');

  await act(() => phone.services.clock.moveTo(at('09:05')));

  expect(phone.getByText('The time on this phone is wrong.')).toBeOnTheScreen();
  expect(phone.queryByRole('button')).toBeNull();
});

test("a clock that is a day ahead isn't offered tomorrow's dose", async () => {
  const { phone } = await openScreenAt('09:05');

  await act(() => phone.services.clock.moveTo(at('09:05', 2)));

  expect(await phone.findByText('The time on this phone is wrong.')).toBeOnTheScreen();
  expect(phone.queryByRole('button')).toBeNull();
});

test('a clock that was ahead gets its dose once it is put right, even offline', async () => {
  const { phone } = await openScreenAt('09:05');
  await act(() => phone.services.clock.moveTo(at('09:05', 2)));
  await phone.findByText('The time on this phone is wrong.');
  await phone.goOffline();

  await act(() => phone.services.clock.moveTo(at('09:10')));

  expect(await phone.findByRole('button', { name: 'I took it' })).toBeOnTheScreen();
});

test('a phone with no plan yet says that it needs the internet, and goes on once it has it', async () => {
  const prepare = ({ network }) => network.goOffline();
  const phone = await openRelativePhone(await newFamily(), { prepare });
  await phone.findByRole('heading', { name: 'No connection.' });

  await phone.goOnline();

  expect(await phone.findByText('No medicine now.')).toBeOnTheScreen();
});

test('a dose is read aloud when it appears, once a caregiver has turned that on', async () => {
  const { phone, moveTo } = await openScreenAt('07:00', { relative: { speaksDoses: true } });

  await moveTo('08:00');
  await moveTo('08:01');

  expect(phone.services.speech.spoken).toEqual([
    { text: 'Your 09:00 medicine: Metformin, 850 mg.', languageTag: 'en-US' },
  ]);
});

test('by default nothing is read aloud', async () => {
  const { phone, moveTo } = await openScreenAt('07:00');

  await moveTo('08:00');

  expect(phone.getByText('Metformin')).toBeOnTheScreen();
  expect(phone.services.speech.spoken).toEqual([]);
});

test('a phone that a caregiver unlinks returns to Enter code, with no reminder left', async () => {
  const { phone, caregiver, relative } = await openScreenAt('07:00');

  await caregiver.delete(`/relatives/${relative.id}/phone`);

  expect(await phone.findByRole('heading', { name: 'Enter code' })).toBeOnTheScreen();
  expect(phone.services.reminders.scheduled).toEqual([]);
});
