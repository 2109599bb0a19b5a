import { message, type Wording } from './wording.ts';

export const fr: Wording = {
  someone: 'Quelqu’un',
  aMoment: 'Un Moment',
  presets: { on_my_way: 'J’arrive', running_late: 'J’ai du retard' },
  actions: {
    photo_removed: 'La modération a retiré l’une de vos photos',
    moment_removed: 'La modération a retiré votre Moment',
    report_actioned: 'La modération a donné suite à votre signalement. Merci',
    report_dismissed: 'La modération a lu votre signalement et l’a classé',
    reinstated: 'Votre compte est de nouveau actif',
  },
  kinds: {
    message,
    unlock_request: ({ name }) => ({
      title: 'Nouvelle demande',
      body: `${name} a croisé votre chemin et aimerait entrer en contact.`,
    }),
    unlock_accepted: ({ name }) => ({
      title: 'Demande acceptée',
      body: `${name} a accepté votre demande. Dites-lui bonjour\u00a0!`,
    }),
    connection: ({ name }) => ({
      title: 'Nouveau contact',
      body: `${name} aimerait aussi garder le contact. Dites-lui bonjour\u00a0!`,
    }),
    join_request: ({ name }) => ({ body: `${name} demande à participer.` }),
    join_accepted: ({ plan }) => ({ body: `Votre demande est acceptée. ${plan}` }),
    join_declined: () => ({ body: 'Pas de place pour vous cette fois.' }),
    guest_joined: ({ name }) => ({ body: `${name} sera de la partie.` }),
    waitlist_promoted: ({ plan }) => ({
      body: `Une place s’est libérée, elle est à vous. ${plan}`,
    }),
    invitation: ({ name, plan }) => ({ body: `${name} vous invite. ${plan}` }),
    meet_now: ({ name, plan }) => ({
      title: 'On se retrouve\u00a0?',
      body: `${name} est libre aussi. ${plan}`,
    }),
    moment_changed: ({ plan }) => ({ body: `Le programme a changé. ${plan}` }),
    moment_cancelled: () => ({ body: 'Ce Moment a été annulé.' }),
    guest_removed: () => ({ body: 'L’hôte a retiré votre participation à ce Moment.' }),
    handover_offered: ({ name }) => ({ body: `${name} vous propose de reprendre l’organisation.` }),
    handed_over: () => ({ body: 'Ce Moment a changé d’hôte.' }),
    reminder: ({ plan }) => ({ body: `Vous venez toujours\u00a0? ${plan}` }),
    stay_in_touch: () => ({ body: 'Avec qui aimeriez-vous garder le contact\u00a0?' }),
    friend_free: ({ name, activity }) => ({
      title: `${name} est libre maintenant`,
      body: `Près de vous · ${activity}`,
    }),
    moment_nearby: ({ plan }) => ({ body: `Ça se passe près de vous. ${plan}` }),
    moderation: ({ action, reason }) => ({
      title: action,
      body: reason && `Motif\u00a0: ${reason}`,
    }),
  },
};
