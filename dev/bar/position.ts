import type { Point } from '#core/geo.ts';
import { askDemo, callDemo } from './dev-api.ts';
import { endGuide } from './guide.ts';
import { tabValue } from './tab-value.ts';
import { language } from './texts.ts';

/** How long the app waits for the browser's answer before it starts in Paris. */
const PATIENCE_MS = 2000;

export const position = tabValue<Point | null>('position', null);

/** Reads `lat,lng`. */
export function readPoint(text: string | null | undefined): Point | null {
  const [lat = NaN, lng = NaN] = text?.split(',').map(Number) ?? [];
  return Number.isFinite(lat + lng) ? { lat, lng } : null;
}

/** Moves this tab's member, and the town with them when they go far. */
export async function moveTo(point: Point) {
  await Promise.all([position.set(point), callDemo('visitor', { ...point, language: language() })]);
  await callDemo('jobs', {});
}

const askBrowser = () =>
  new Promise<Point | null>((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { maximumAge: Infinity },
    );
  });

interface Start {
  imported?: Point;
  fallback: Point;
  hasResidents: boolean;
}

/** Starts where the tab was, else in the imported town, else where the browser says, else in Paris. */
export async function arrive() {
  const { imported, fallback, hasResidents } = await askDemo<Start>('start');
  if (!hasResidents) await endGuide();
  const known = position.get() ?? imported;
  if (known) return moveTo(known);

  const impatience = setTimeout(() => void moveTo(fallback), PATIENCE_MS);
  const told = await askBrowser();
  clearTimeout(impatience);
  const current = position.get();
  if (current === null || (told && current === fallback)) await moveTo(told ?? fallback);
}

/** The middle of the map that is on screen. */
export function mapCentre(): Point | null {
  const maps = [...document.querySelectorAll<HTMLElement>('[data-centre]')];
  const shown = maps.findLast((map) => map.offsetParent && !map.closest('[aria-hidden="true"]'));
  return readPoint(shown?.dataset.centre);
}
