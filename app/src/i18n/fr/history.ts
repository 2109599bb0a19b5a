import type { history as english } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof english> = {
  title: 'Historique',
  show: 'Afficher',
  filters: {
    all: 'Tout',
    moment: 'Moments',
    meetup: 'Rencontres',
    connection: 'Contacts',
    crossing: 'Croisements',
  },
  kinds: {
    crossing_one: 'Premier croisement',
    crossing_other: 'Déjà {{count}} croisements',
    moment: 'Participation',
    meetup: 'Rencontre',
    connection: 'Nouveau contact',
  },
  empty: {
    title: 'Pas encore de souvenirs',
    text: 'Vos croisements, Moments, rencontres et nouveaux contacts sont gardés ici, par date. Personne d’autre ne les voit.',
  },
};
