import { SECOND } from '#core/time.ts';
import { topSheet } from './top-sheet';

/** A screen reader drops news when the focus moves, and misses any in a region that has just come. */
const SETTLE_MS = 150;
const KEPT_MS = 10 * SECOND;

const region = document.body.appendChild(document.createElement('div'));
region.id = 'announcements';
region.setAttribute('aria-live', 'polite');

let said = '';

function say(text: string) {
  // A screen reader takes the same text twice in a row for an echo.
  said = text === said ? `${text}\u00a0` : text;
  const line = region.appendChild(document.createElement('div'));
  line.textContent = said;
  setTimeout(() => line.remove(), KEPT_MS);
}

/** Nothing outside an open sheet is read. */
function moveIntoReach() {
  const host = topSheet() ?? document.body;
  if (region.parentElement === host) return;
  region.replaceChildren();
  host.append(region);
}

export function announce(text: string) {
  setTimeout(() => {
    moveIntoReach();
    setTimeout(say, SETTLE_MS, text);
  }, SETTLE_MS);
}

export const forgetAnnouncements = () => region.replaceChildren();
