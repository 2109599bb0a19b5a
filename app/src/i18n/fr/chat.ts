import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english> = {
  empty: {
    title: 'Pas encore de discussion',
    text: 'Une discussion s’ouvre quand une personne croisée devient un contact, ou quand vous rejoignez un Moment.',
    action: 'Trouver un Moment',
  },
  noneOpen: { title: 'Choisissez une discussion', text: 'Ses messages s’afficheront ici.' },
  title: 'Discussion\u00a0: {{name}}',
  names: {
    deleted: 'Compte supprimé',
    closed: 'Discussion fermée',
    formerGuest: 'Ne participe plus',
    you: 'Vous',
  },
  said: '{{name}}\u00a0: {{text}}',
  row: {
    draft: 'Brouillon',
    sending: 'Envoi',
    failed: 'Non envoyé',
    noMessages: 'Pas encore de message',
    closed: 'Fermée',
    unread_one: '{{count}} message non lu',
    unread_other: '{{count}} messages non lus',
  },
  start: {
    direct: '{{name}} et vous êtes en contact. Proposez un café ou une balade.',
    moment: 'Cette discussion réunit les participants. Dites-leur comment vous reconnaître.',
  },
  messages: 'Messages',
  news: 'Nouveaux messages',
  earlier: 'Voir les messages précédents',
  latest: 'Aller au dernier message',
  composer: {
    label: { direct: 'Message pour {{name}}', moment: 'Message pour le groupe {{name}}' },
    placeholder: 'Écrire un message',
    send: 'Envoyer',
  },
  tooLong_one: '{{count}} caractère de trop',
  tooLong_other: '{{count}} caractères de trop',
  presets: { on_my_way: 'J’arrive', running_late: 'J’ai du retard' },
  status: {
    sending: 'Envoi…',
    failed: 'Échec de l’envoi',
    sent: 'Envoyé',
    read: 'Lu',
    readBy: 'Lu par {{names}}',
    readByAll: 'Lu par tout le monde',
  },
  failed: { text: 'Votre message n’est pas parti.', show: 'Voir' },
  retry: 'Réessayer',
  options: {
    open: 'Options du message de {{time}}',
    copy: 'Copier le texte',
    copied: 'Copié',
    discard: 'Supprimer ce message non envoyé',
  },
  closed: {
    disconnected: 'Cette discussion est fermée. Vous n’êtes plus en contact.',
    deleted: 'Cette discussion est fermée. L’autre personne a supprimé son compte.',
    cancelled: 'Cette discussion est fermée. Le Moment a été annulé.',
    ended: 'Cette discussion est fermée. Le Moment est terminé depuis plus de 48\u00a0heures.',
  },
  errors: {
    thread_closed: 'La discussion a été fermée avant l’envoi.',
    message_id_taken: 'L’envoi est impossible. Copiez ce texte dans un nouveau message.',
  },
};
