import type * as native from './releases';

/** The script's name holds a hash of all the app's code. */
export const buildId = document.querySelector('body > script[src]')?.getAttribute('src') ?? '';

/** A reload gets a release before its worker does, so a new worker alone proves nothing. */
async function isOutdated() {
  const page = await fetch('/index.html');
  return !(await page.text()).includes(buildId);
}

/** A first worker did not see the page's code load. Asking for it again lets the worker keep it. */
const handOverCode = () =>
  Promise.allSettled(
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.startsWith(location.origin) && /\.(js|ts|css)$/.test(name))
      .map(({ name }) => fetch(name).then(({ body }) => body?.cancel())),
  );

/** Installs the service worker, and looks for a new release at each return to the app. */
export const followReleases: typeof native.followReleases = (onReady) => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  const offline = () => undefined;
  window.addEventListener('load', () => void workers.register('/sw.js').catch(offline));
  let outdated = false;
  const offer = () => outdated && onReady(() => location.reload());
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    offer();
    workers.ready.then((worker) => worker.update()).catch(offline);
  });
  workers.addEventListener('controllerchange', () => {
    void handOverCode();
    isOutdated()
      .then((found) => (outdated = found))
      .then(offer, offline);
  });
};
