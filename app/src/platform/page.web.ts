import type * as native from './page';
import './page.css';

export function setPageTitle(title: string) {
  document.title = title;
}

export function setPageLanguage(language: string) {
  document.documentElement.lang = language;
}

/** Starts the keyboard and screen readers at a new screen, unless it, a tab or a sheet has the focus. */
export function focusScreen(screen: HTMLElement | null) {
  const focused = document.activeElement;
  if (screen?.contains(focused) || focused?.closest('nav, [aria-modal]')) return;
  screen?.setAttribute('tabindex', '-1');
  screen?.focus({ preventScroll: true });
}

/** Unlike `display: none`, this keeps a tab's layout and scroll position for its return. */
export const outOfReach = { contentVisibility: 'hidden' };

export function onBrowserBack(listener: () => void) {
  addEventListener('popstate', listener);
  return () => removeEventListener('popstate', listener);
}

export const setPageColors: typeof native.setPageColors = ({ paper, teal }) => {
  document.documentElement.style.setProperty('--paper', paper);
  document.documentElement.style.setProperty('--teal', teal);
};
