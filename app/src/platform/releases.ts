/** A phone gets its releases from a store. */
export const followReleases = (_onReady: (reload: () => void) => void) => {};
