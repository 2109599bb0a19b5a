import type * as native from './back';

/** How to close each open sheet, the topmost last. */
const closers: (() => void)[] = [];

/** Browsers from before 2026 lack it: there, Back closes the sheets and leaves the screen too. */
const travel = globalThis.navigation as Navigation | undefined;

let spareKey: string | undefined;

/** Back can be stopped only within a page, so the screen that a visit began on needs one behind it. */
function addSpareEntry() {
  const entry = travel?.currentEntry;
  if (!entry || travel.entries()[entry.index - 1]?.sameDocument) return;
  spareKey = entry.key;
  history.pushState(history.state, '');
}

travel?.addEventListener('navigate', (event) => {
  const close = closers.at(-1);
  if (!close || event.navigationType !== 'traverse' || !event.userInitiated) return;
  event.preventDefault();
  close();
});

addEventListener('popstate', () => {
  for (const close of [...closers]) close();
  if (!spareKey || travel?.currentEntry?.key !== spareKey) return;
  spareKey = undefined;
  history.back();
});

export const closeOnBack: typeof native.closeOnBack = (close) => {
  addSpareEntry();
  closers.push(close);
  return () => void closers.splice(closers.indexOf(close), 1);
};
