import type { crossings as english } from '../en/crossings';
import type { Translation } from '../translation';

export const crossings: Translation<typeof english> = {
  count_one: '{{count}} croisement',
  count_other: '{{count}} croisements',
  places: {
    street: 'dans la rue',
    cafe: 'au café',
    gym: 'à la salle de sport',
    other: 'en ville',
    home_area: 'près de chez vous',
  },
  empty: {
    title: 'Aucun croisement pour l’instant — restez visible au fil de votre journée.',
    text: 'Chaque fois que vous croisez la même personne, son profil se dévoile un peu plus.',
    action: 'Trouver un Moment',
  },
};
