import type { requests as english } from '../en/requests';
import type { Translation } from '../translation';

export const requests: Translation<typeof english> = {
  title: 'Demandes',
  waiting_one: 'Demandes, {{count}} en attente',
  waiting_other: 'Demandes, {{count}} en attente',
  unanswered_one: '{{count}} attend votre réponse',
  unanswered_other: '{{count}} attendent votre réponse',
  kinds: {
    unlock: 'Aimerait entrer en contact',
    join: 'Demande à rejoindre votre Moment',
    invitation: 'Vous invite à un Moment',
    meetNow: 'Est libre et aimerait vous retrouver',
  },
  accept: 'Accepter',
  acceptFrom: 'Accepter\u00a0: {{name}}',
  decline: 'Refuser',
  declineFrom: 'Refuser\u00a0: {{name}}',
  accepted: {
    join: '{{name}} a une place.',
    invitation: 'Vous avez une place.',
  },
  empty: {
    title: 'Aucune demande en attente',
    text: 'Les demandes de contact, les demandes pour vos Moments et les invitations arrivent ici.',
    action: 'Voir vos croisements',
  },
};
