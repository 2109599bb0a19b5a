import type { RouteKey } from '#core/contract/types.ts';
import type { Relationship, Thing } from './relationships.ts';

type Who = Relationship[];

const NOBODY: Who = [];
const CROSSED: Who = ['tier1', 'tier3', 'tier5'];
const NAMED: Who = ['tier3', 'tier5', 'connected', 'guest', 'fellowGuest'];
const ACQUAINTED: Who = ['tier0', 'tier1', ...NAMED];
export const BROWSERS: Who = [...ACQUAINTED, 'stranger', 'invisible', 'moderator'];
/** They keep their direct thread, closed and with no profile. */
const CUT_OFF: Who = ['blocking', 'blocked', 'suspended', 'deleted'];
/** They keep the cancelled Moments that they counted on, with no host. */
const BEREFT: Who = ['suspended', 'deleted'];
const MEMBERS: Who = [...BROWSERS, ...CUT_OFF];
const SIGNED_IN: Who = [...MEMBERS, 'notOnboarded'];
const ANYONE: Who = [...SIGNED_IN, 'signedOut', 'viewerSuspended', 'viewerDeleted'];

type ByThing = Partial<Record<Thing, Who>>;

const SEE_MOMENT: ByThing = {
  publicMoment: [...BROWSERS, ...BEREFT],
  privateMoment: ['connected', ...BEREFT],
};
const REACH_HOST: ByThing = { publicMoment: BROWSERS, privateMoment: ['connected'] };
const HOST_ONLY: ByThing = { publicMoment: NOBODY, privateMoment: NOBODY };
const READ_THREAD: ByThing = {
  directThread: ['connected', ...CUT_OFF],
  groupThread: ['guest', ...BEREFT],
};
const KNOW_SENDER: ByThing = {
  directMessage: ['connected', 'blocking', 'blocked', 'suspended'],
  groupMessage: ['guest', 'suspended'],
};
const HAD_A_CHAT: ByThing = { directThread: KNOW_SENDER.directMessage, profile: NOBODY };

/** Who may learn that each of the canary's things exists. To anyone else it must look missing. */
export const AWARE: ByThing = {
  profile: ACQUAINTED,
  ...SEE_MOMENT,
  ...READ_THREAD,
  directMessage: READ_THREAD.directThread,
  groupMessage: READ_THREAD.groupThread,
};

export const CHANNELS = { own: SIGNED_IN, profile: NOBODY, ...READ_THREAD };

interface Expectation extends ByThing {
  /** For a route with no `:id`: whom it admits. */
  own?: Who;
  /** Whose answer holds the canary's id. */
  lists?: Who;
  /** Markers that succeeding earns, beyond those of the relationship. */
  reveals?: string[];
  /** It changes the relationship, which is then put back. */
  undo?: true;
}

const [anyone, signedIn, members] = [{ own: ANYONE }, { own: SIGNED_IN }, { own: MEMBERS }];
const EVIDENCE = ['firstName', 'bio'];
const joining: Expectation = {
  ...REACH_HOST,
  reveals: ['id', 'firstName', 'firstPhoto', 'pin', 'description'],
  undo: true,
};

/** For each route and each thing of the canary's that it can name: for whom it works. Run in order. */
export const EXPECTATIONS: Record<RouteKey, Expectation> = {
  'GET /server': anyone,
  'GET /me': signedIn,
  'GET /me/sign-ins': signedIn,
  'GET /me/notification-settings': signedIn,
  'GET /me/export': signedIn,
  'GET /me/privacy': members,
  'GET /me/alerts': members,
  'GET /places': signedIn,
  'GET /cities': signedIn,
  'GET /time-zone': signedIn,
  'GET /basemap': signedIn,
  'GET /map': { ...members, lists: ['tier0', 'guest'] },
  'GET /free': { ...members, lists: ['tier0'] },
  'GET /crossings': { ...members, lists: CROSSED },
  'GET /connections': { ...members, lists: ['connected'] },
  'GET /history': { ...members, lists: [...CROSSED, 'connected'] },
  'GET /requests': { ...members, lists: ['connected'] },
  'GET /blocks': { ...members, lists: NOBODY },
  'GET /acquaintances': { ...members, lists: NOBODY },
  'GET /notifications': members,
  'GET /moments': { ...members, lists: ['guest'] },
  'GET /moments/mine': { ...members, lists: ['guest', 'fellowGuest', 'connected'] },
  'GET /moments/prompts': members,
  'GET /moments/suggestions': members,
  'GET /threads': members,
  'GET /threads/unread': members,

  'GET /people/:id': { profile: ACQUAINTED },
  'GET /photos/:id': { blurredPhoto: ACQUAINTED, firstPhoto: NAMED, secondPhoto: ['connected'] },
  'GET /free/:id/places': { profile: ['tier0'] },
  'GET /moments/:id': SEE_MOMENT,
  'GET /moments/:id/calendar.ics': SEE_MOMENT,
  'GET /moments/:id/stay-in-touch': SEE_MOMENT,
  'GET /moments/:id/host-photo': REACH_HOST,
  'GET /threads/:id': READ_THREAD,
  'GET /threads/:id/messages': READ_THREAD,

  'GET /moderation/reports': { own: ['moderator'], lists: NOBODY, reveals: EVIDENCE },
  'GET /moderation/reports/:id': { report: ['moderator'], reveals: EVIDENCE },
  'GET /moderation/photos/:id': { reportPhoto: ['moderator'], firstPhoto: NOBODY },
  'GET /moderation/log': { own: ['moderator'] },
  // The evidence is that of the earlier report.
  'POST /moderation/reports': { own: ['moderator'], lists: NOBODY, reveals: EVIDENCE },
  'POST /moderation/reports/:id/actions': { report: ['moderator'], reveals: EVIDENCE },

  'PUT /threads/:id/read': READ_THREAD,
  'PUT /threads/:id/messages/:messageId': { directThread: ['connected'], groupThread: ['guest'] },
  'POST /people/:id/report': { profile: [...ACQUAINTED, 'blocking'] },
  'POST /messages/:id/report': KNOW_SENDER,
  'POST /moments/:id/report': REACH_HOST,
  'POST /acquaintances/:id/report': HAD_A_CHAT,
  'POST /blocks/:id/report': { block: NOBODY },
  'POST /people/:id/unlock': { profile: [...CROSSED, 'connected'] },
  'DELETE /people/:id/unlock': { profile: ACQUAINTED },
  'POST /requests/:id/accept': { request: NOBODY },
  'POST /requests/:id/decline': { request: NOBODY },
  'DELETE /blocks/:id': { block: NOBODY },
  'DELETE /me/sign-ins/:id': { signIn: NOBODY },
  'DELETE /me/photos/:id': { secondPhoto: NOBODY },

  'PATCH /moments/:id': HOST_ONLY,
  'POST /moments/:id/cancel': HOST_ONLY,
  'POST /moments/:id/again': HOST_ONLY,
  'POST /moments/:id/invitations': HOST_ONLY,
  'DELETE /moments/:id/guests/:personId': HOST_ONLY,
  'PUT /moments/:id/handover': HOST_ONLY,
  'POST /moments/:id/handover/accept': HOST_ONLY,
  'DELETE /moments/:id/handover': HOST_ONLY,
  // Neither Moment has started.
  'POST /moments/:id/here': { publicMoment: NOBODY, privateMoment: NOBODY },
  'PUT /moments/:id/stay-in-touch': { publicMoment: NOBODY, privateMoment: NOBODY },
  'POST /moments/:id/coming': { publicMoment: ['guest'], privateMoment: NOBODY },
  'POST /moments/:id/join': joining,
  'POST /moments/:id/waitlist': joining,
  'DELETE /people/:id/connection': { profile: ['connected'], undo: true },
  'PUT /people/:id/block': { profile: [...ACQUAINTED, 'blocking'], undo: true },
  'PUT /moments/:id/block': { ...REACH_HOST, reveals: ['firstName'], undo: true },
  'PUT /messages/:id/block': { ...KNOW_SENDER, undo: true },
  'PUT /acquaintances/:id/block': { ...HAD_A_CHAT, undo: true },
  'POST /moments/:id/leave': { ...REACH_HOST, undo: true },
  'POST /free/:id/meet': { profile: ['tier0'] },

  'POST /auth/code': anyone,
  'POST /auth/session': anyone,
  'PUT /me/language': signedIn,
  'PUT /me/profile': signedIn,
  'PUT /me/photos/order': signedIn,
  'PUT /me/visibility': signedIn,
  'PUT /me/notification-settings': signedIn,
  'PUT /me/push-token': signedIn,
  'DELETE /me/push-token': signedIn,
  'PUT /notifications/read': members,
  'POST /pings': members,
  'POST /moments': members,
  'PUT /me/alerts': members,
  'PUT /me/free': { ...members, lists: ['tier0'] },
  'DELETE /me/free': members,
  'POST /me/photos': signedIn,
  // It answers alike whether or not there was a block.
  'DELETE /people/:id/block': { profile: NOBODY },
  'DELETE /auth/session': { ...signedIn, undo: true },
  'DELETE /me': signedIn,
};
