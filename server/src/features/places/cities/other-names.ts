/**
 * The city list has one name for each city. These are others that English and French speakers and
 * the locals type, by the list's name and country. Model-written.
 */
// prettier-ignore
export const OTHER_NAMES: Record<string, string> = {
  'Algiers DZ': 'Alger', 'Antwerpen BE': 'Antwerp Anvers', 'Athens GR': 'Athènes',
  'Barcelona ES': 'Barcelone', 'Basel CH': 'Bâle', 'Beijing CN': 'Pékin', 'Beirut LB': 'Beyrouth',
  'Bern CH': 'Berne', 'Brugge BE': 'Bruges', 'Brussels BE': 'Bruxelles', 'Bucharest RO': 'Bucarest București',
  'Cairo EG': 'Le Caire', 'Cape Town ZA': 'Le Cap', 'Copenhagen DK': 'Copenhague København',
  'Edinburgh GB': 'Édimbourg', 'Florence IT': 'Firenze', 'Frankfurt am Main DE': 'Francfort',
  'Genève CH': 'Geneva Genf', 'Genoa IT': 'Gênes Genova', 'Gent BE': 'Ghent Gand',
  'Göteborg SE': 'Gothenburg', 'Hamburg DE': 'Hambourg', 'Havana CU': 'La Havane',
  'Köln DE': 'Cologne', 'Kraków PL': 'Cracovie', 'Kyiv UA': 'Kiev', 'Lisbon PT': 'Lisbonne Lisboa',
  'London GB': 'Londres', 'Luzern CH': 'Lucerne', 'Marrakesh MA': 'Marrakech', 'Milan IT': 'Milano',
  'Moscow RU': 'Moscou', 'Munich DE': 'München', 'Naples IT': 'Napoli',
  'New Orleans US': 'La Nouvelle-Orléans', 'Nürnberg DE': 'Nuremberg', 'Prague CZ': 'Praha',
  'Rome IT': 'Roma', 'Sevilla ES': 'Séville', 'Singapore SG': 'Singapour',
  'The Hague NL': 'La Haye Den Haag', 'Turin IT': 'Torino', 'Valencia ES': 'Valence',
  'Venice IT': 'Venise Venezia', 'Vienna AT': 'Vienne Wien', 'Warsaw PL': 'Varsovie Warszawa',
  'Zaragoza ES': 'Saragosse',
};
