import { message, type Wording } from './wording.ts';

export const en: Wording = {
  someone: 'Someone',
  aMoment: 'A Moment',
  presets: { on_my_way: 'On my way', running_late: 'Running late' },
  actions: {
    photo_removed: 'A moderator removed one of your photos',
    moment_removed: 'A moderator removed your Moment',
    report_actioned: 'A moderator acted on your report. Thank you',
    report_dismissed: 'A moderator read your report and closed it',
    reinstated: 'Your account is active again',
  },
  kinds: {
    message,
    unlock_request: ({ name }) => ({
      title: 'New request',
      body: `${name} crossed your path and would like to connect.`,
    }),
    unlock_accepted: ({ name }) => ({
      title: 'Request accepted',
      body: `${name} accepted your request. Say hello!`,
    }),
    connection: ({ name }) => ({
      title: 'New Connection',
      body: `${name} would like to stay in touch too. Say hello!`,
    }),
    join_request: ({ name }) => ({ body: `${name} asks to join.` }),
    join_accepted: ({ plan }) => ({ body: `Your request was accepted. ${plan}` }),
    join_declined: () => ({ body: 'No spot for you this time.' }),
    guest_joined: ({ name }) => ({ body: `${name} is coming.` }),
    waitlist_promoted: ({ plan }) => ({ body: `A spot opened up and it’s yours. ${plan}` }),
    invitation: ({ name, plan }) => ({ body: `${name} invited you. ${plan}` }),
    meet_now: ({ name, plan }) => ({ title: 'Meet now?', body: `${name} is free too. ${plan}` }),
    moment_changed: ({ plan }) => ({ body: `The plan has changed. ${plan}` }),
    moment_cancelled: () => ({ body: 'This Moment was cancelled.' }),
    guest_removed: () => ({ body: 'The host took you off this Moment.' }),
    handover_offered: ({ name }) => ({ body: `${name} asks you to take over as host.` }),
    handed_over: () => ({ body: 'This Moment has a new host.' }),
    reminder: ({ plan }) => ({ body: `Still coming? ${plan}` }),
    stay_in_touch: () => ({ body: 'Who would you like to stay in touch with?' }),
    friend_free: ({ name, activity }) => ({
      title: `${name} is free now`,
      body: `Near you · ${activity}`,
    }),
    moment_nearby: ({ plan }) => ({ body: `Happening near you. ${plan}` }),
    moderation: ({ action, reason }) => ({ title: action, body: reason && `Reason: ${reason}` }),
  },
};
