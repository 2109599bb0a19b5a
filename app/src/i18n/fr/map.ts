import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  label: 'Carte des personnes et des Moments à proximité',
  you: 'Votre position',
  recentre: 'Revenir à ma position',
  recentreOnCity: 'Revenir au centre-ville',
  someone: 'Quelqu’un à proximité',
  pin: '{{title}}, {{when}}',
  people_one: '{{count}}\u00a0personne',
  people_other: '{{count}}\u00a0personnes',
  moments_one: '{{count}}\u00a0Moment',
  moments_other: '{{count}}\u00a0Moments',
  notLoaded: 'La carte n’est pas à jour',
  list: {
    open: 'Afficher en liste',
    short: 'Liste',
    title: 'Dans les environs',
    moments: 'Moments',
    people: 'Personnes en mode Ouvert',
    about: 'À environ {{distance}}',
    close: 'Tout près',
    fromCentre: 'À environ {{distance}} du centre',
    inCentre: 'Au centre-ville',
    more: 'Voir plus',
    morePeople: 'Voir plus de personnes',
    moreMoments: 'Voir plus de Moments',
  },
  quiet: {
    title: 'Tout est calme par ici',
    text: 'Personne n’est en mode Ouvert et rien n’est prévu. Et si vous lanciez quelque chose\u00a0?',
    ideas: 'Voir des idées',
  },
  errors: {},
};
