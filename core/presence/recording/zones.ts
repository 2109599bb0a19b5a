import type { Point } from '../../geo.ts';
import { cellsWithin, snap } from '../grid.ts';

const ZONE_REACH_M = 50;
const NEAR_HOME_M = 500;

/** Whole grid cells, and not the chosen point: a circle's edge would give away its centre. */
export interface Zone {
  /** `nights`: the phone added it where it spent two nights. */
  kind: 'home' | 'chosen' | 'nights';
  cells: number[];
}

export const zoneAround = (point: Point, kind: Zone['kind']): Zone => ({
  kind,
  cells: cellsWithin(point, ZONE_REACH_M),
});

/** Whether a position may be in a zone, given how far off it can be. */
export function isPrivate(zones: Zone[], point: Point, accuracyM = 0): boolean {
  const possible = cellsWithin(point, accuracyM);
  return zones.some(({ cells }) => cells.some((cell) => possible.includes(cell)));
}

/**
 * The point that the map and the lists ask the server about: the middle of a grid cell or, so that
 * a zone's cells never leave the phone, the nearest hundredth of a degree (about a kilometre).
 */
export function askedPoint(zones: Zone[], point: Point): Point {
  if (!isPrivate(zones, point)) return snap(point);
  return { lat: Number(point.lat.toFixed(2)), lng: Number(point.lng.toFixed(2)) };
}

export function isNearHome(zones: Zone[], point: Point): boolean {
  const homes = zones.filter(({ kind }) => kind === 'home');
  return isPrivate(homes, point, NEAR_HOME_M);
}

/** There is one home, and a zone that adds no cell to the others is not added. */
export function withZone(zones: Zone[], zone: Zone): Zone[] {
  if (zone.kind === 'home') return [zone, ...zones.filter(({ kind }) => kind !== 'home')];
  const covered = new Set(zones.flatMap(({ cells }) => cells));
  return zone.cells.every((cell) => covered.has(cell)) ? zones : [...zones, zone];
}
