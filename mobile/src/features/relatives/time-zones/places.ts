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

/** By city or country, in either language. */
export function findPlaces(search: string, language: Language): Place[] {
  const typed = fold(search);
  const matches = (text: string) =>
    typed.split(' ').every((word) => wordsOf(text).includes(` ${word}`));

  const found = zones.flatMap((zone) => {
    const countryNames = [
      zone.countryName,
      countryOf(zone, 'es'),
      ...(COUNTRY_NICKNAMES[zone.countryCode] ?? []),
    ];
    const countries = countryNames.join(' ');
    const ownNames = search.includes('/')
      ? zone.name
      : `${cityName(zone.name, 'en')} ${cityName(zone.name, 'es')}`;
    const city = matches(`${ownNames} ${countries}`)
      ? cityName(zone.name, language)
      : citiesOf(zone).find((other) => matches(`${other} ${countries}`));
    if (!city) return [];

    // "Spain" means Madrid before Port of Spain, and "Mexico" means Mexico City before Tijuana.
    const isTheCountry = countryNames.some((name) => wordsOf(name) === ` ${typed}`);
    const rank = 2 * Number(isTheCountry) + Number(matches(ownNames));
    return { rank, place: { timeZone: zone.name, city, country: countryOf(zone, language) } };
  });

  const best = found.sort((one, other) => other.rank - one.rank).slice(0, MOST_PLACES);
  return best.map(({ place }) => place).filter(isKnownToPhone);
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
