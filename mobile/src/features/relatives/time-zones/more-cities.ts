/** The time-zone database lists four cities for a zone. These are others that people look for. */
export const MORE_CITIES: Record<string, string> = {
  'America/Chicago':
    'Austin, Dallas, Kansas City, Memphis, Milwaukee, Minneapolis, Nashville, New Orleans, Nueva Orleans, Oklahoma City, St Louis',
  'America/Denver': 'Albuquerque, Salt Lake City',
  'America/Los_Angeles': 'Las Vegas, Sacramento, San Francisco, Seattle',
  'America/Mexico_City':
    'Acapulco, Guadalajara, Mérida, Monterrey, Oaxaca, Puebla, Querétaro, Veracruz',
  'America/New_York':
    'Atlanta, Baltimore, Boston, Charlotte, Cleveland, Detroit, Indianapolis, Miami, Orlando, Pittsburgh, Tampa, Washington DC',
  'Asia/Shanghai': 'Pekín',
  'Europe/London': 'Belfast, Cardiff, Edimburgo, Edinburgh, Liverpool, Manchester',
  'Europe/Madrid':
    'A Coruña, Alicante, Bilbao, Ceuta, Córdoba, Gijón, Granada, Málaga, Melilla, Murcia, Oviedo, Palma de Mallorca, Pamplona, Salamanca, Santander, Sevilla, Seville, Valladolid, Vigo',
};

export const COUNTRY_NICKNAMES: Record<string, string[]> = {
  GB: ['UK', 'Britain', 'England', 'Scotland', 'Wales', 'Inglaterra', 'Escocia', 'Gales'],
  NL: ['Holland', 'Holanda'],
  US: ['US', 'USA', 'EEUU', 'EE. UU.'],
};
