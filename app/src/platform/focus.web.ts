import { announce } from './announce';
import { topSheet } from './top-sheet';

const lastFocused = new WeakMap<Element, HTMLElement>();
let shown: HTMLElement | undefined;

addEventListener('focusin', ({ target }) => {
  const screen = (target as HTMLElement).closest('main');
  if (screen) lastFocused.set(screen, target as HTMLElement);
});

function focusHeading(screen: HTMLElement) {
  const heading = screen.querySelector('h1');
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
}

function resume(screen: HTMLElement) {
  if (topSheet()) return;
  lastFocused.get(screen)?.focus({ preventScroll: true });
  if (!screen.contains(document.activeElement)) focusHeading(screen);
}

/** Starts the keyboard and screen readers at a screen's heading or, on the way back, where they were. */
export function focusScreen(screen: HTMLElement | null, title: string) {
  if (!screen) return;
  shown = screen;
  if (document.activeElement?.role === 'tab') lastFocused.delete(screen);
  // A field has taken the focus, or the title has come with the screen's data.
  if (screen.contains(document.activeElement)) announce(title);
  else resume(screen);
}

/** After a sheet. A modal does this itself, unless it opened with a field or its opener has gone. */
export const returnFocus = () =>
  void setTimeout(() => shown && document.activeElement === document.body && resume(shown));

function focusInvalid() {
  const field = (topSheet() ?? shown)?.querySelector<HTMLElement>('[aria-invalid=true]');
  // Centred, so that its label and its error are in sight too.
  field?.scrollIntoView({ block: 'center' });
  (field?.querySelector<HTMLElement>('[tabindex="0"]') ?? field)?.focus();
}

/** Waits for the form to draw its errors, and for the form's own move, which knows only text fields. */
export const focusFirstError = () => void setTimeout(() => requestAnimationFrame(focusInvalid));
