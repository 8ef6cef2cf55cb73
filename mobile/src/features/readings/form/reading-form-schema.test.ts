import { readingFormSchema } from './reading-form-schema';

const SAVED = {
  id: 'a',
  relativeId: 'b',
  type: 'glucose',
  glucoseMgDl: 100,
  takenAt: '2027-03-01T08:15:42.000Z',
};
const AS_SHOWN = {
  type: 'glucose',
  glucose: '5,6',
  context: null,
  date: '2027-03-01',
  time: '09:15',
};

function submit(changes) {
  const relative = { timeZone: 'Europe/Madrid', glucoseUnit: 'mmol/L' };
  const schema = readingFormSchema(SAVED, relative, () => new Date('2027-03-01T11:00:00Z'));
  return schema.safeParse({ ...AS_SHOWN, ...changes });
}

test('changing the context alone keeps the stored value and time exactly', () => {
  expect(submit({ context: 'fasting' }).data).toEqual({ ...SAVED, context: 'fasting' });
});

test('a changed value is converted to mg/dL', () => {
  expect(submit({ glucose: '5.7' }).data.glucoseMgDl).toBe(103);
});

test("a chosen time is read on the relative's clock", () => {
  expect(submit({ time: '07:30' }).data.takenAt).toBe('2027-03-01T06:30:00.000Z');
});

test('a time later today is refused beside the time', () => {
  expect(submit({ time: '12:30' }).error.issues).toMatchObject([
    { path: ['time'], message: 'A reading cannot be in the future.' },
  ]);
});

test('a diastolic that is out of range puts no blame on the systolic', () => {
  const { error } = submit({ type: 'bloodPressure', systolic: '130', diastolic: '850', pulse: '' });

  expect(error.issues).toMatchObject([{ path: ['diastolic'] }]);
});
