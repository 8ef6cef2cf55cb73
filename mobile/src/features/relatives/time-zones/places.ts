import { timeZone as timeZoneSchema, type Language } from '@companion/core/fields';
import { fold } from '@companion/core/fold';
import zones from '@vvo/tzdb/raw-time-zones.json';
import spanish from 'i18n-iso-countries/langs/es.json';

import { cityName } from '@/ui/city-name';

import { COUNTRY_NICKNAMES, MORE_CITIES } from './more-cities';

export interface Place {
  timeZone: string;
  city: string;
  country?: string;
}

type Zone = (typeof zones)[number];

const MOST_PLACES = 20;
const spanishCountries: Record<string, string | string[]> = spanish.countries;

export function placeOf(timeZone: string, language: Language): Place {
  const zone =
    zones.find(({ name }) => name === timeZone) ??
    zones.find(({ group }) => group.includes(timeZone));
  return {
    timeZone,
    city: cityName(timeZone, language),
    country: zone && countryOf(zone, language),
  };
}

export function placesIn(countryCode: string | null, language: Language): Place[] {
  return zones
    .filter((zone) => zone.countryCode === countryCode)
    .map(({ name }) => placeOf(name, language))
    .filter(isKnownToPhone);
}

/** By city or country, in either language. Those found by their own name come first. */
export function findPlaces(search: string, language: Language): Place[] {
  const words = fold(search).split(' ');
  const matches = (text: string) => words.every((word) => wordsOf(text).includes(` ${word}`));
  const byOwnName: Place[] = [];
  const others: Place[] = [];

  for (const zone of zones) {
    const country = countryOf(zone, language);
    const nicknames = COUNTRY_NICKNAMES[zone.countryCode] ?? '';
    const region = `${zone.countryName} ${countryOf(zone, 'es')} ${nicknames}`;
    const ownNames = `${cityName(zone.name, 'en')} ${cityName(zone.name, 'es')}`;
    const city = matches(`${ownNames} ${region} ${zone.name}`)
      ? cityName(zone.name, language)
      : citiesOf(zone).find((other) => matches(`${other} ${region}`));
    if (city) (matches(ownNames) ? byOwnName : others).push({ timeZone: zone.name, city, country });
  }
  return [...byOwnName, ...others].slice(0, MOST_PLACES).filter(isKnownToPhone);
}

function citiesOf({ name, mainCities }: Zone): string[] {
  return [...mainCities, ...(MORE_CITIES[name]?.split(', ') ?? [])];
}

function countryOf({ countryCode, countryName }: Zone, language: Language): string {
  const [spanishName = countryName] = [spanishCountries[countryCode]].flat();
  return language === 'es' ? spanishName : countryName;
}

/** An older phone lacks the newest zones, and can't show their time. */
function isKnownToPhone({ timeZone }: Place): boolean {
  return timeZoneSchema.safeParse(timeZone).success;
}

// Every key press goes through the same two thousand names.
const folded = new Map<string, string>();

function wordsOf(text: string): string {
  const words = folded.get(text) ?? ` ${fold(text)}`;
  folded.set(text, words);
  return words;
}
