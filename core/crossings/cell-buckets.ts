import { cellOf } from '../presence/grid.ts';
import type { PackedPings } from '../presence/packed-pings.ts';

/** Cells are hashed into an array of this many, so that a few share each place. */
const BUCKET_BITS = 18;
export const BUCKETS = 2 ** BUCKET_BITS;

export const bucketOf = (cell: number) => Math.imul(cell, 0x9e3779b1) >>> (32 - BUCKET_BITS);

export const cellAt = (pings: PackedPings, index: number) =>
  cellOf({ lat: pings.lat(index), lng: pings.lng(index) });
