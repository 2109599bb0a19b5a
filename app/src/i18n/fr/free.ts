import type { free as english } from '../en/free';
import type { Translation } from '../translation';

export const free: Translation<typeof english> = {
  title: 'Libre maintenant',
  until: 'Libre jusqu’à {{time}}',
  howLong: 'Pour combien de temps\u00a0?',
  whatFor: 'De quoi avez-vous envie\u00a0?',
  makesOpen:
    'Pendant {{duration}}, vous serez en mode Ouvert, visible sur la carte à 200\u00a0m près. Les membres libres à proximité verront votre activité.',
  activityUntil: '{{activity}}, jusqu’à {{time}}',
  youAreOpen: 'Vous êtes en mode Ouvert d’ici là.',
  stop: 'Arrêter',
  nearby_one: '{{count}} personne libre à proximité',
  nearby_other: '{{count}} personnes libres à proximité',
  reveals:
    'En invitant, vous montrez votre prénom, votre photo et vos centres d’intérêt\u00a0; en acceptant, votre prénom et votre photo.',
  nobody: 'Personne d’autre n’est libre pour l’instant',
  nobodyText: 'Toute personne qui se libère à moins de 2\u00a0km apparaît ici, et vous voit aussi.',
  unlocated: 'En attente de votre position',
  unlocatedText: 'Vous verrez qui est libre dès que les autres pourront vous voir.',
  meet: 'Se retrouver',
  meetWith: 'Se retrouver\u00a0: {{name}}',
  meeting: {
    sent: 'Invitation envoyée',
    received: 'Propose de vous retrouver',
    accepted: 'C’est convenu',
  },
  place: {
    choose: 'Choisir le lieu',
    title: 'Entre vous deux',
    pin: 'Placer un repère',
  },
  errors: {
    not_free: 'L’un de vous n’est plus libre à proximité.',
    no_place_between: 'Aucun lieu public n’est connu entre vous. Placez un repère.',
  },
};
