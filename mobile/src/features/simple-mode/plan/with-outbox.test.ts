import { at, dose, planOf } from '../test/plans';
import { tapOn, withOutbox } from './with-outbox';

const morning = dose('Metformin', '08:00');
const evening = dose('Metformin', '20:00');
const tap = tapOn(morning, planOf([morning, evening]), at('07:40'));

const afterTheTap = (doses) =>
  withOutbox(planOf(doses), [tap]).doses.map((one) => `${one.name} ${one.localTime} ${one.status}`);

test('a tap outranks a plan that has its dose pending', () => {
  expect(afterTheTap([morning, evening])).toEqual([
    'Metformin 08:00 taken',
    'Metformin 20:00 pending',
  ]);
});

test('a tap holds back its dose after an edit has moved it', () => {
  expect(afterTheTap([dose('Metformin', '08:30'), evening])).toEqual([
    'Metformin 08:00 taken',
    'Metformin 20:00 pending',
  ]);
});

test('a tap holds back no other medicine', () => {
  expect(afterTheTap([dose('Enalapril', '08:00'), morning])).toEqual([
    'Metformin 08:00 taken',
    'Enalapril 08:00 pending',
  ]);
});

test("a tap holds back a taper's next step that has replaced its dose", () => {
  const nextStep = { ...morning, id: 'another dose', medicationId: 'another medication' };

  expect(afterTheTap([nextStep])).toEqual(['Metformin 08:00 taken']);
});

test('a tap leaves a second entry of the same name and time to be taken', () => {
  const secondEntry = { ...morning, id: 'another dose', medicationId: 'another medication' };

  expect(afterTheTap([morning, secondEntry])).toEqual([
    'Metformin 08:00 taken',
    'Metformin 08:00 pending',
  ]);
});
