import type { places as english } from '../en/places';
import type { Translation } from '../translation';

export const places: Translation<typeof english> = {
  categories: {
    cafe: 'Café',
    bar: 'Bar',
    restaurant: 'Restaurant',
    park: 'Parc',
    gym: 'Salle de sport',
    museum: 'Musée',
    other: 'Lieu',
  },
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  walk: '{{minutes}}\u00a0min à pied',
  mapOf: 'Carte\u00a0: {{place}}',
  found_one: '{{count}} résultat',
  found_other: '{{count}} résultats',
  city: {
    mine: 'Choisir ma ville',
    shown: '{{city}} · Changer de ville',
    choose: 'Choisir une ville',
    search: 'Rechercher une ville',
    nothing: 'Aucune ville ne porte ce nom. Essayez la grande ville la plus proche.',
  },
  place: {
    noneNear: 'Aucun lieu n’est encore répertorié par ici. Placez un repère et donnez-lui un nom.',
    choose: 'Rechercher ou placer un repère',
    search: 'Rechercher un lieu',
    example: 'Café, parc, musée…',
    nothing: 'Aucun lieu trouvé. Placez un repère et donnez-lui un nom.',
  },
  pin: {
    drop: 'Placer un repère',
    map: 'Position du repère',
    how: 'Faites glisser ou touchez la carte pour déplacer le repère.',
    name: 'Nom du lieu',
    example: 'Le banc près de la fontaine',
    privacy:
      'Avant d’avoir une place, les autres voient ce nom et seulement les environs du repère.',
    use: 'Choisir ce lieu',
    back: 'Revenir à la recherche',
  },
  errors: {},
};
