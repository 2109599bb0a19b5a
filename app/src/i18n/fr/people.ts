import type { people as english } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof english> = {
  title: 'Profil',
  age: '{{age}} ans',
  connected: 'En contact',
  newInTown: 'Vient d’arriver',
  about: 'À propos',
  languages: 'Langues parlées',
  inCommon_one: 'Vous en avez {{count}} en commun',
  inCommon_other: 'Vous en avez {{count}} en commun',
  photos: 'Photos',
  photoOf: 'Photo\u00a0: {{name}}',
  blurredPhoto: 'Photo floutée',
  photoNumber: 'Photo {{number}} sur {{of}}',
  message: 'Écrire',
  safety: 'Bloquer ou signaler',
  reveal: {
    name_one: 'Encore {{count}} croisement pour voir son prénom',
    name_other: 'Encore {{count}} croisements pour voir son prénom',
    interests_one: 'Encore {{count}} croisement pour voir ses centres d’intérêt',
    interests_other: 'Encore {{count}} croisements pour voir ses centres d’intérêt',
    bio_one: 'Encore {{count}} croisement pour voir sa présentation',
    bio_other: 'Encore {{count}} croisements pour voir sa présentation',
  },
  steps: {
    tier3: 'Prénom, photo nette et centres d’intérêt',
    tier5: 'Sa présentation',
    all: 'Toutes les photos, l’âge exact et les messages',
    after: 'Après {{times}} croisements',
    mutual: 'Après un oui de chaque côté',
    onlyUnlockLeft: 'Entrez en contact pour voir la suite',
    shown: 'Dévoilé',
    hidden: 'Pas encore dévoilé',
  },
  request: {
    send: 'Envoyer une demande',
    explained: 'Si elle est acceptée, vos profils se dévoilent et vous pouvez discuter.',
    sent: 'Demande envoyée. Elle reste valable 7 jours.',
    withdraw: 'Retirer la demande',
    received: '{{name}} aimerait entrer en contact. Un refus ne lui est pas signalé.',
    accept: 'Accepter',
    decline: 'Refuser',
    askAgain: 'Vous pourrez redemander à partir du {{day}}.',
  },
  remove: {
    action: 'Retirer ce contact',
    question: 'Retirer {{name}}\u00a0?',
    consequence:
      'Votre discussion se ferme, et chacun ne voit plus que ce que vos croisements dévoilent. Aucune notification n’est envoyée.',
    done: 'Contact retiré',
  },
  errors: {
    invisible_sender:
      'En mode Invisible, personne ne verrait votre demande. Passez d’abord en mode Discret.',
    no_crossing: 'Vous pourrez envoyer une demande après un premier croisement.',
    unlock_too_soon: 'Vous avez déjà fait une demande récemment. Réessayez plus tard.',
  },
};
