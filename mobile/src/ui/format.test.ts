import { createLocale } from '../../dev/locale';
import { createFormat } from './format';

const phone = createLocale('en', 'America/New_York');
const english = createFormat({ locale: phone, timeZone: 'Europe/Madrid' });
const spanish = createFormat({ locale: createLocale('es', 'Europe/Madrid') });
const twelveHour = createFormat({ locale: { ...phone, uses24HourClock: false } });
const now = '2027-01-07T14:10:00Z';

test("an instant is shown in the relative's zone, not the phone's", () => {
  expect(english.time('2027-01-07T07:05:00Z')).toBe('08:05');
});

test("with no zone given, an instant is shown in the phone's", () => {
  expect(createFormat({ locale: phone }).time('2027-01-07T07:05:00Z')).toBe('02:05');
});

test.each([
  ['00:30', '12:30\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['20:05', '8:05\u00a0PM'],
])('a 12-hour phone shows %s as %s, unbroken', (time, shown) => {
  expect(twelveHour.time(time)).toBe(shown);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a date is not shifted in %s',
  (timeZone) => {
    expect(createFormat({ locale: phone, timeZone }).date('2027-01-07')).toBe('Jan 7, 2027');
  },
);

test.each([
  ['2027-01-06T22:59:00Z', 'Yesterday'],
  ['2027-01-06T23:00:00Z', 'Today'],
  ['2027-01-07T23:00:00Z', 'Tomorrow'],
  ['2027-01-05', 'Tue, Jan 5'],
  ['2026-12-30', 'Dec 30, 2026'],
])('on 7 January in Madrid, %s is %s', (value, shown) => {
  expect(english.day(value, now)).toBe(shown);
});

test('a moment of today is its time alone', () => {
  expect(english.moment('2027-01-07T13:52:00Z', now)).toBe('14:52');
});

test('a moment of another day names the day', () => {
  expect(spanish.moment('2027-01-06T13:52:00Z', now)).toBe('ayer, 14:52');
});

test('a Spanish long date starts with a capital', () => {
  expect(spanish.longDate(now)).toBe('Jueves, 7 de enero');
});

test("dates follow the phone's region", () => {
  const british = createFormat({ locale: { ...phone, languageTag: 'en-GB' } });

  expect(british.shortDate('2027-01-07')).toBe('7 Jan');
});

test("a chosen language wins over the phone's", () => {
  expect(createFormat({ locale: phone, language: 'es' }).date('2027-01-07')).toBe('7 ene 2027');
});

test('the week runs from Monday as 1 to Sunday as 7', () => {
  expect([english.weekday(1), english.weekday(7)]).toEqual(['Monday', 'Sunday']);
});

test('Spanish numbers have a decimal comma', () => {
  expect(spanish.number(12.8)).toBe('12,8');
});

test('a number keeps the decimals asked for', () => {
  expect(english.number(6, 1)).toBe('6.0');
});

test('thousands have no separator that could be read as decimals', () => {
  expect(english.number(1500)).toBe('1500');
});

test("a zone's city is its last part", () => {
  expect(english.city('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
