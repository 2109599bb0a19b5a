import type { Ping } from './pings.ts';

export interface StoredPing extends Ping {
  memberKey: number;
  /** Each run of the crossing job ends a round. This is the one in which the ping arrived. */
  round: number;
}

const PING_BYTES = 32;

// Where each field starts. The flags are twice the round, plus one for `nearHome`.
const MEMBER = 0;
const FLAGS = 4;
const TIME = 8;
const LAT = 16;
const LNG = 24;

/** Pings side by side in one buffer, as stored, so that millions are read without an object each. */
export class PackedPings {
  readonly bytes: Uint8Array;
  readonly length: number;
  readonly #view: DataView;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.length = bytes.length / PING_BYTES;
    this.#view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  static withRoomFor(length: number) {
    return new PackedPings(new Uint8Array(length * PING_BYTES));
  }

  static of(pings: StoredPing[]) {
    const packed = PackedPings.withRoomFor(pings.length);
    pings.forEach((ping, index) => packed.set(index, ping));
    return packed;
  }

  memberKey(index: number) {
    return this.#view.getInt32(index * PING_BYTES + MEMBER, true);
  }
  round(index: number) {
    return this.#view.getInt32(index * PING_BYTES + FLAGS, true) >> 1;
  }
  nearHome(index: number) {
    return (this.#view.getInt32(index * PING_BYTES + FLAGS, true) & 1) === 1;
  }
  recordedAt(index: number) {
    return this.#view.getFloat64(index * PING_BYTES + TIME, true);
  }
  lat(index: number) {
    return this.#view.getFloat64(index * PING_BYTES + LAT, true);
  }
  lng(index: number) {
    return this.#view.getFloat64(index * PING_BYTES + LNG, true);
  }

  get(index: number): StoredPing {
    return {
      memberKey: this.memberKey(index),
      round: this.round(index),
      nearHome: this.nearHome(index),
      recordedAt: this.recordedAt(index),
      lat: this.lat(index),
      lng: this.lng(index),
    };
  }

  set(index: number, ping: StoredPing) {
    const start = index * PING_BYTES;
    this.#view.setInt32(start + MEMBER, ping.memberKey, true);
    this.#view.setInt32(start + FLAGS, ping.round * 2 + (ping.nearHome ? 1 : 0), true);
    this.#view.setFloat64(start + TIME, ping.recordedAt, true);
    this.#view.setFloat64(start + LAT, ping.lat, true);
    this.#view.setFloat64(start + LNG, ping.lng, true);
  }

  copy(index: number, from: PackedPings, fromIndex: number) {
    for (let byte = 0; byte < PING_BYTES; byte += 4) {
      const word = from.#view.getInt32(fromIndex * PING_BYTES + byte, true);
      this.#view.setInt32(index * PING_BYTES + byte, word, true);
    }
  }

  forgetRound(index: number) {
    this.#view.setInt32(index * PING_BYTES + FLAGS, Number(this.nearHome(index)), true);
  }

  /** Moves the wanted pings to the front, in place, and gives them. */
  keep(isWanted: (index: number) => boolean) {
    let kept = 0;
    for (let index = 0; index < this.length; index++) {
      if (!isWanted(index)) continue;
      if (kept < index) this.copy(kept, this, index);
      kept++;
    }
    return this.part(0, kept);
  }

  /** Shares this one's bytes. */
  part(start: number, end: number) {
    return new PackedPings(this.bytes.subarray(start * PING_BYTES, end * PING_BYTES));
  }

  toArray(): StoredPing[] {
    return Array.from({ length: this.length }, (_, index) => this.get(index));
  }
}
