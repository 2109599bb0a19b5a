import { router } from 'expo-router';
import { SECOND } from '#core/time.ts';

let opening: { href: string; until: number } | undefined;

/** A second Enter, or a screen reader's second press, may come before the screen does. */
export function openScreen(href: string) {
  if (opening?.href === href && Date.now() < opening.until) return;
  opening = { href, until: Date.now() + SECOND };
  router.push(href);
}

export function noteScreenShown() {
  opening = undefined;
}
