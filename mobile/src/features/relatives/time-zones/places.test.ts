import { findPlaces, placeOf } from './places';

const zonesFor = (search) => findPlaces(search, 'en').map(({ timeZone }) => timeZone);

test.each([
  ['  MADRID ', 'Europe/Madrid'],
  ['barcel', 'Europe/Madrid'],
  ['malaga', 'Europe/Madrid'],
  ['Valencia, España', 'Europe/Madrid'],
  ['Europe/Madrid', 'Europe/Madrid'],
  ['tenerife', 'Atlantic/Canary'],
  ['Bogotá', 'America/Bogota'],
  ['nueva york', 'America/New_York'],
  ['miami', 'America/New_York'],
  ['londres', 'Europe/London'],
  ['alemania', 'Europe/Berlin'],
  ['Perú', 'America/Lima'],
  ['méxico', 'America/Mexico_City'],
  ['india', 'Asia/Kolkata'],
  ['UK', 'Europe/London'],
])('"%s" finds %s first', (search, timeZone) => {
  expect(zonesFor(search)[0]).toBe(timeZone);
});

test.each(['spain', 'España', 'espana'])('"%s" puts both zones of Spain first', (search) => {
  expect(zonesFor(search).slice(0, 2).sort()).toEqual(['Atlantic/Canary', 'Europe/Madrid']);
});

test('a place is shown under the city that was typed', () => {
  expect(findPlaces('sevilla', 'es')).toEqual([
    { timeZone: 'Europe/Madrid', city: 'Sevilla', country: 'España' },
  ]);
});

test("a phone's zone that is listed under another keeps its own name", () => {
  expect(placeOf('America/Detroit', 'es')).toEqual({
    timeZone: 'America/Detroit',
    city: 'Detroit',
    country: 'Estados Unidos',
  });
});
