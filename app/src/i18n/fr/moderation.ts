import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  thisMember: 'ce membre',
  menu: { message: 'Message', other: 'Bloquer ou signaler' },
  reasons: {
    unsafe: 'Danger possible',
    harassment: 'Harcèlement',
    fake: 'Faux profil',
    other: 'Autre chose',
    lookup: 'Ouvert par la modération',
  },
  report: {
    action: 'Signaler',
    title: {
      person: 'Signaler {{name}}',
      message: 'Signaler ce message',
      moment: 'Signaler ce Moment',
    },
    how: {
      person:
        'La modération reçoit son profil tel que vous le voyez et, le cas échéant, son dernier message et les {{quoted}}\u00a0précédents. Cette personne ne saura pas qui l’a signalée.',
      message:
        'La modération reçoit ce message et les {{quoted}}\u00a0précédents, y compris les vôtres. Cette personne ne saura pas qui l’a signalée.',
      moment:
        'La modération reçoit une copie de ce que vous voyez. La personne qui organise ne saura pas qui l’a signalée.',
    },
    reason: 'Quel est le problème\u00a0?',
    note: 'Une précision\u00a0? (facultatif)',
    emergency: 'En cas de danger immédiat, appelez d’abord les secours.',
    send: 'Envoyer le signalement',
    sent: 'Signalement envoyé',
    thanks: 'Merci. La modération va l’examiner et vous tiendra au courant.',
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
  someone: {
    title: 'Signaler quelqu’un',
    how: 'Vous pouvez signaler ou bloquer toute personne avec qui vous avez partagé une discussion ou un Moment, même si elle est partie. Celles que vous ne voyez plus apparaissent sous leur initiale.',
    direct: 'Discussion privée',
    none: 'Personne pour l’instant',
    elsewhere: 'Pour toute autre personne, utilisez le drapeau sur son profil.',
    write: 'Vous pouvez aussi écrire à {{contact}}.',
  },
  blocked: {
    title: 'Personnes bloquées',
    none: 'Vous n’avez bloqué personne',
    how: 'Vous pouvez bloquer quelqu’un depuis son profil, une discussion ou son Moment.',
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
    about: { person: 'Profil', message: 'Message', moment: 'Moment', lookup: 'Compte' },
    states: { dismissed: 'Classé', actioned: 'Mesure prise' },
    suspended: 'Compte suspendu',
    unnamed: 'Sans nom',
    note: 'Note jointe au signalement',
    conversation: 'Discussion',
    conversationHint:
      'Jusqu’au message en cause, et seulement ce que l’auteur du signalement pouvait lire.',
    from: { reporter: 'Auteur du signalement', other: 'Quelqu’un d’autre' },
    evidenceHint: 'Tel qu’il apparaissait lors du signalement.',
    photo: 'Photo signalée',
    past: 'Ce que la modération a fait',
    earlier: 'Autres signalements sur ce membre',
    noEarlier: 'Il n’y en a aucun.',
    reason: 'Motif, que le membre lira',
    reasonHint: 'N’y mettez rien qui désigne l’auteur du signalement.',
    logNote: 'Note pour le journal (facultatif)',
  },
  lookUp: {
    title: 'Retrouver un membre',
    how: 'Pour une plainte ou un recours reçu hors de l’application. Vous verrez son initiale et les signalements qui le visent, et votre recherche figurera au journal.',
    who: 'Adresse, numéro ou lien',
    whoHint: 'Son identifiant complet, ou un lien vers son profil ou son Moment.',
    why: 'Motif, pour le journal',
    find: 'Rechercher',
  },
  actions: {
    look_up: { done: 'Recherche d’un membre' },
    dismiss: {
      label: 'Classer',
      what: 'Le signalement est clos. Son auteur l’apprend, sans voir votre note. Le membre signalé n’en sait rien.',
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
    no_such_member:
      'Aucun autre membre ne correspond. Vérifiez la saisie\u00a0; un numéro commence par\u00a0+.',
    already_handled: 'Ce n’est plus possible. Quelqu’un d’autre s’en est peut-être déjà occupé.',
  },
};
