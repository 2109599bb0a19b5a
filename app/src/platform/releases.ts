import Constants from 'expo-constants';

/** Differs between two builds that may expect different answers from the server. */
export const buildId = String(Constants.expoConfig?.extra?.buildId);

/** A phone gets its releases from a store. */
export const followReleases = (_onReady: (reload: () => void) => void) => {};
