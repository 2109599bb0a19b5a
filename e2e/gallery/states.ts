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
    'map-denied': { path: '/', as: 'alone', locationDenied: true },
    'free-choose': { path: '/free' },
    'free-people': { path: '/free', as: 'free' },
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
    'profile-gone': { path: '/people/:open' },
    requests: { path: '/requests' },
    'requests-empty': { path: '/requests', as: 'alone' },
    chats: { path: '/chats' },
    'chats-empty': { path: '/chats', as: 'alone' },
    'chat-direct': { path: '/chats/:direct' },
    'chat-group': { path: '/chats/:group' },
    history: { path: '/history' },
    notifications: { path: '/notifications' },
  },
  moments: {
    'moments-nearby': { path: '/moments' },
    'moments-mine': { path: '/moments', steps: ['moments.mine.title'] },
    'moments-empty': { path: '/moments', as: 'alone', locationDenied: true },
    'moment-new': { path: '/moments/new' },
    'moment-place': {
      path: '/moments/new',
      steps: ['places.place.choose', ['places.place.search', 'jardin']],
    },
    'moment-open': { path: '/moments/:open' },
    'moment-first-join': { path: '/moments/:open', as: 'alone', steps: ['moments.actions.join'] },
    'moment-full': { path: '/moments/:full' },
    'moment-joined': { path: '/moments/:joined' },
    'moment-hosted': { path: '/moments/:hosted' },
    'moment-ended': { path: '/moments/:ended' },
    'moment-edit': { path: '/moments/:hosted/edit' },
    'moment-again': { path: '/moments/:hosted/again' },
    'stay-in-touch': { path: '/moments/:ended/stay-in-touch' },
  },
  settings: {
    settings: { path: '/settings' },
    'sign-out': { path: '/settings', steps: ['auth.signOut.action'] },
    'edit-profile': { path: '/settings/profile' },
    'how-others-see-me': { path: '/settings/privacy' },
    location: { path: '/settings/location' },
    blocked: { path: '/settings/blocked' },
    'notification-settings': { path: '/settings/notifications' },
    alerts: { path: '/settings/alerts' },
    'sign-ins': { path: '/settings/sign-ins' },
    account: { path: '/settings/account' },
    'moderation-queue': { path: '/moderation' },
    'moderation-report': { path: '/moderation/:report' },
    'not-found': { path: '/nowhere' },
  },
};
