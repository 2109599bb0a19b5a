import type { Viewer } from './town.ts';

interface State {
  /** `:name` stands for one of the town's ids. */
  path: string;
  /** By default, the member whose screens are full. */
  as?: Viewer;
  /** Translation keys: a control to press, or a field and what to type in it. */
  steps?: (string | [field: string, text: string])[];
  onboardingStep?: string;
  /** What becomes of the requests for the list of crossings. */
  network?: 'slow' | 'cut' | 'offline';
  locationDenied?: true;
  /** A wide window has no such state. */
  phoneOnly?: true;
}

/** Every screen and state. Each group is one test, with a town of its own. */
export const STATES: Record<string, Record<string, State>> = {
  arriving: {
    welcome: { path: '/welcome', as: 'visitor' },
    'welcome-error': { path: '/welcome', as: 'visitor', steps: ['auth.getCode'] },
    code: {
      path: '/welcome',
      as: 'visitor',
      steps: [['auth.email.label', 'camille@example.org'], 'auth.getCode'],
    },
    'onboarding-name': { path: '/onboarding', as: 'newcomer' },
    'onboarding-errors': {
      path: '/onboarding',
      as: 'newcomer',
      steps: [['profile.fields.birthDate', '2015-06-01'], 'common.continue'],
    },
    'onboarding-photo': { path: '/onboarding', as: 'newcomer', onboardingStep: 'photo' },
    'onboarding-photo-missing': {
      path: '/onboarding',
      as: 'newcomer',
      onboardingStep: 'photo',
      steps: ['common.continue'],
    },
    'onboarding-reveal': { path: '/onboarding', onboardingStep: 'photo' },
    'onboarding-about': { path: '/onboarding', onboardingStep: 'about' },
    'onboarding-location': { path: '/onboarding', onboardingStep: 'location' },
    'onboarding-home': {
      path: '/onboarding',
      onboardingStep: 'location',
      steps: ['presence.allow'],
    },
    'onboarding-visibility': { path: '/onboarding', onboardingStep: 'visibility' },
  },
  nearby: {
    map: { path: '/' },
    'map-list': { path: '/', steps: ['map.list.open'], phoneOnly: true },
    'open-length': { path: '/settings', as: 'free', steps: ['presence.length.title'] },
    'map-denied': { path: '/', as: 'alone', locationDenied: true },
    'free-choose': { path: '/free' },
    'free-people': { path: '/free', as: 'free' },
    'free-place': { path: '/free', as: 'free', steps: ['free.place.choose'] },
    crossings: { path: '/crossings' },
    'crossings-empty': { path: '/crossings', as: 'alone' },
    'crossings-loading': { path: '/crossings', network: 'slow' },
    'crossings-failed': { path: '/crossings', network: 'cut' },
    'crossings-offline': { path: '/crossings', network: 'offline' },
  },
  people: {
    'profile-blurred': { path: '/people/:stranger' },
    'profile-asking': { path: '/people/:known' },
    'profile-full': { path: '/people/:friend' },
    'profile-report': {
      path: '/people/:known',
      steps: ['people.safety', 'moderation.report.action'],
    },
    'profile-block': {
      path: '/people/:known',
      steps: ['people.safety', 'moderation.block.action'],
    },
    'profile-gone': { path: '/people/:open' },
    requests: { path: '/requests' },
    'requests-empty': { path: '/requests', as: 'alone' },
    chats: { path: '/chats' },
    'chats-empty': { path: '/chats', as: 'alone' },
    'chat-direct': { path: '/chats/:direct' },
    'chat-group': { path: '/chats/:group' },
    'chat-empty': { path: '/chats/:quiet' },
    'chat-closed': { path: '/chats/:closed' },
    'chat-safety': { path: '/chats/:direct', steps: ['moderation.menu.other'] },
    history: { path: '/history' },
    'history-empty': { path: '/history', as: 'alone' },
    notifications: { path: '/notifications' },
    'notifications-empty': { path: '/notifications', as: 'alone' },
  },
  moments: {
    'moments-nearby': { path: '/moments' },
    'moments-mine': { path: '/moments', steps: ['moments.mine.title'] },
    'moments-filter': { path: '/moments', steps: ['moments.filters.day'] },
    'moments-empty': { path: '/moments', as: 'alone', locationDenied: true },
    'moment-open': { path: '/moments/:open' },
    'moment-first-join': { path: '/moments/:open', as: 'alone', steps: ['moments.actions.join'] },
    'moment-full': { path: '/moments/:full' },
    'moment-invited': { path: '/moments/:invited' },
    'moment-joined': { path: '/moments/:joined' },
    'moment-ended': { path: '/moments/:ended' },
    'stay-in-touch': { path: '/moments/:ended/stay-in-touch' },
  },
  hosting: {
    'moment-new': { path: '/moments/new' },
    'moment-errors': {
      path: '/moments/new?activity=walk',
      steps: [['moments.form.time', '25h'], 'moments.form.publish'],
    },
    'moment-place': {
      path: '/moments/new',
      steps: ['places.place.choose', ['places.place.search', 'jardin']],
    },
    'moment-pin': { path: '/moments/new', steps: ['places.place.choose', 'places.pin.drop'] },
    'moment-published': { path: '/moments/:fresh' },
    'moment-invite': { path: '/moments/:fresh', steps: ['moments.invite.title'] },
    'moment-hosted': { path: '/moments/:hosted' },
    'moment-edit': { path: '/moments/:hosted/edit' },
    'moment-cancel': { path: '/moments/:fresh', steps: ['moments.cancel.action'] },
    'moment-cancelled': { path: '/moments/:cancelled' },
    'moment-again': { path: '/moments/:cancelled/again' },
  },
  settings: {
    settings: { path: '/settings' },
    'sign-out': { path: '/settings', steps: ['auth.signOut.action'] },
    'edit-profile': { path: '/settings/profile' },
    'photo-options': { path: '/settings/profile', steps: ['photos.main'] },
    'how-others-see-me': { path: '/settings/privacy' },
    location: { path: '/settings/location' },
    'zone-new': { path: '/settings/location', steps: ['presence.zones.add'] },
    blocked: { path: '/settings/blocked' },
    'notification-settings': { path: '/settings/notifications' },
    alerts: { path: '/settings/alerts' },
    'sign-ins': { path: '/settings/sign-ins' },
    account: { path: '/settings/account' },
    'not-found': { path: '/nowhere' },
  },
  moderation: {
    'report-someone': { path: '/report' },
    'report-someone-empty': { path: '/report', as: 'alone' },
    'moderation-queue': { path: '/moderation' },
    'moderation-look-up': { path: '/moderation', steps: ['moderation.lookUp.title'] },
    'moderation-report': { path: '/moderation/:report' },
    'moderation-conversation': { path: '/moderation/:chatReport' },
    'moderation-decision': {
      path: '/moderation/:report',
      steps: ['moderation.actions.suspend.label'],
    },
    'moderation-log': { path: '/moderation?view=log' },
  },
  visitors: {
    'share-page': { path: '/m/:open', as: 'visitor' },
    terms: { path: '/legal/terms', as: 'visitor' },
    'privacy-policy': { path: '/legal/privacy', as: 'visitor' },
    'child-safety': { path: '/legal/child-safety', as: 'visitor' },
    'delete-page': { path: '/delete-account', as: 'visitor' },
  },
};
