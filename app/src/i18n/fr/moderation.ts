import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  thisMember: 'ce membre',
  menu: { person: 'Bloquer ou signaler', message: 'Message', moment: 'Bloquer ou signaler' },
  reasons: {
    unsafe: 'Danger possible',
    harassment: 'Harcèlement',
    fake: 'Faux profil',
    other: 'Autre chose',
  },
  report: {
    action: 'Signaler',
    title: {
      person: 'Signaler ce profil',
      message: 'Signaler ce message',
      moment: 'Signaler ce Moment',
    },
    how: 'La modération reçoit une copie de ce que vous voyez. Le membre ne saura jamais qui l’a signalé.',
    reason: 'Quel est le problème\u00a0?',
    note: 'Une précision\u00a0? (facultatif)',
    emergency: 'En cas de danger immédiat, appelez d’abord les secours.',
    send: 'Envoyer le signalement',
    sent: 'Signalement envoyé',
    thanks: 'Merci. La modération va l’examiner.',
    done: 'Terminer',
  },
  block: {
    action: 'Bloquer',
    title: 'Bloquer {{name}}\u00a0?',
    also: 'Bloquer aussi {{name}}\u00a0?',
    what: 'Vous ne vous verrez plus nulle part. Tout contact ou toute discussion entre vous prendra fin, et chacun quittera les prochains Moments de l’autre. Cette personne n’en sera pas avertie.',
    done: 'Vous avez bloqué {{name}}',
    sharedTitle: 'Vous avez un Moment en commun',
    shared:
      'Cette personne avait aussi rejoint «\u00a0{{title}}\u00a0». Vous ne vous voyez plus dans l’application, mais elle sera peut-être sur place.',
    seeMoment: 'Voir le Moment',
  },
  blocked: {
    title: 'Personnes bloquées',
    none: 'Vous n’avez bloqué personne',
    how: 'Vous pouvez bloquer quelqu’un depuis son profil, l’un de ses messages ou son Moment.',
    since: 'Depuis le {{date}}',
    alsoAt: 'Avait aussi rejoint «\u00a0{{title}}\u00a0»',
    unblock: 'Débloquer',
    unblockTitle: 'Débloquer {{name}}\u00a0?',
    unblockWhat:
      'Vous pourrez de nouveau vous voir. Si vous étiez en contact, ce lien ne sera pas rétabli.',
  },
  advice: {
    title: 'Se rencontrer en sécurité',
    public: 'Retrouvez-vous dans un lieu public et venez par vos propres moyens.',
    friend: 'Dites à un proche où vous serez.',
    leave: 'Partez quand vous voulez. Vous pouvez bloquer ou signaler n’importe qui.',
  },
  console: {
    title: 'Modération',
    report: 'Signalement',
    views: { open: 'À traiter', decided: 'Traités', log: 'Journal' },
    empty: {
      open: 'Aucun signalement en attente',
      decided: 'Aucun signalement traité pour l’instant',
      log: 'Aucune action pour l’instant',
    },
    mailed: 'Les nouveaux signalements vous parviennent par e-mail.',
    about: { person: 'Profil', message: 'Message', moment: 'Moment' },
    states: { dismissed: 'Classé', actioned: 'Mesure prise' },
    suspended: 'Compte suspendu',
    unnamed: 'Sans nom',
    note: 'Note jointe au signalement',
    evidence: 'Pièces',
    evidenceHint: 'Telles qu’elles apparaissaient lors du signalement.',
    photo: 'Photo signalée',
    earlier: 'Autres signalements sur ce membre',
    noEarlier: 'C’est le seul.',
    reason: 'Motif, que le membre lira',
    logNote: 'Note pour le journal (facultatif)',
  },
  actions: {
    dismiss: {
      label: 'Classer sans suite',
      what: 'Le signalement est clos et personne n’en est averti.',
      done: 'Signalement classé',
    },
    suspend: {
      label: 'Suspendre',
      what: 'Le membre est déconnecté partout et masqué, et ses Moments sont annulés.',
      done: 'Compte suspendu',
    },
    remove_photo: {
      label: 'Retirer la photo',
      what: 'La photo est effacée du profil. Ce signalement en garde une copie.',
      done: 'Photo retirée',
    },
    remove_moment: {
      label: 'Retirer le Moment',
      what: 'Le Moment est retiré et ses participants apprennent qu’il est annulé.',
      done: 'Moment retiré',
    },
    reinstate: {
      label: 'Rétablir',
      what: 'Le membre peut se reconnecter et redevient visible. Ses Moments restent annulés.',
      done: 'Compte rétabli',
    },
  },
  errors: {
    choose_reason: 'Choisissez un motif.',
    offensive: 'Ce texte est visible par les autres. Merci de le reformuler.',
    already_handled: 'Ce n’est plus possible. Quelqu’un d’autre s’en est peut-être déjà occupé.',
  },
};
