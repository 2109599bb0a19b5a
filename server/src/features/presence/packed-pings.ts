import type { Ping } from '#core/presence/pings.ts';

export interface StoredPing extends Ping {
  memberKey: number;
  /** The round in which it arrived. */
  round: number;
}

export const PING_BYTES = 32;

/** Where each field starts. `FLAGS` holds twice the round, plus one for `nearHome`. */
const [MEMBER, FLAGS, TIME, LAT, LNG] = [0, 4, 8, 16, 24];

export function packPings(pings: StoredPing[]): Buffer {
  const bytes = Buffer.allocUnsafe(pings.length * PING_BYTES);
  pings.forEach((ping, index) => {
    const start = index * PING_BYTES;
    bytes.writeInt32LE(ping.memberKey, start + MEMBER);
    bytes.writeInt32LE(ping.round * 2 + Number(ping.nearHome), start + FLAGS);
    bytes.writeDoubleLE(ping.recordedAt, start + TIME);
    bytes.writeDoubleLE(ping.lat, start + LAT);
    bytes.writeDoubleLE(ping.lng, start + LNG);
  });
  return bytes;
}

/** Steps through packed pings, and is itself the current one: millions are read with no objects. */
export class PingReader implements StoredPing {
  readonly #view: DataView;
  #start = -PING_BYTES;
  readonly #end: number;

  constructor(bytes: Uint8Array) {
    this.#view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.#end = bytes.length;
  }

  next() {
    this.#start += PING_BYTES;
    return this.#start < this.#end;
  }

  get memberKey() {
    return this.#view.getInt32(this.#start + MEMBER, true);
  }
  get round() {
    return this.#view.getInt32(this.#start + FLAGS, true) >> 1;
  }
  get nearHome() {
    return (this.#view.getInt32(this.#start + FLAGS, true) & 1) === 1;
  }
  get recordedAt() {
    return this.#view.getFloat64(this.#start + TIME, true);
  }
  get lat() {
    return this.#view.getFloat64(this.#start + LAT, true);
  }
  get lng() {
    return this.#view.getFloat64(this.#start + LNG, true);
  }
}

export function unpackPings(bytes: Uint8Array): StoredPing[] {
  const pings = [];
  for (const reader = new PingReader(bytes); reader.next();) {
    const { memberKey, round, nearHome, recordedAt, lat, lng } = reader;
    pings.push({ memberKey, round, nearHome, recordedAt, lat, lng });
  }
  return pings;
}
