import { tabValue } from './tab-value.ts';

/** The way to a first reveal: what the bar says, and what it then waits for. */
const STEPS = [
  { until: 'ping' },
  { say: 'skipTwice', until: 'skip180' },
  { say: 'skipAgain', until: 'skip180' },
  { say: 'openCrossings', until: '/crossings' },
] as const;

export const progress = tabValue('guide', 0);

export function advice() {
  const step = STEPS[progress.get()];
  return step && 'say' in step ? step.say : undefined;
}

/** Hears what the visitor has done. Being on a screen counts as having opened it. */
export function guide(deed = location.pathname) {
  if (STEPS[progress.get()]?.until !== deed) return;
  void progress.set(progress.get() + 1);
  guide();
}

export const endGuide = () => progress.set(STEPS.length);

// The app gives each screen its own title.
new MutationObserver(() => guide()).observe(document.head, { subtree: true, childList: true });
