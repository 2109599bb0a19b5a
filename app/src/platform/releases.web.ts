import type * as native from './releases';

/** A reload gets a release before its worker does, so a new worker alone proves nothing. */
async function isOutdated() {
  const running = document.querySelector('body > script[src]')?.getAttribute('src') ?? '';
  const page = await fetch('/index.html');
  return !(await page.text()).includes(running);
}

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
    isOutdated()
      .then((found) => (outdated = found))
      .then(offer, offline);
  });
};
