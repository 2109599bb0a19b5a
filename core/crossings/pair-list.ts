const MOST_BITS_PER_PASS = 12;

/** A list of pairs of whole numbers from 0 to 2³¹, which sorts in time proportional to its length. */
export class PairList {
  #values: Int32Array;
  length = 0;

  constructor(room: number) {
    this.#values = new Int32Array(2 * Math.max(room, 16));
  }

  get room() {
    return this.#values.length >> 1;
  }

  first(index: number) {
    return this.#values[2 * index]!;
  }

  second(index: number) {
    return this.#values[2 * index + 1]!;
  }

  set(index: number, first: number, second: number) {
    this.#values[2 * index] = first;
    this.#values[2 * index + 1] = second;
  }

  grow() {
    const values = this.#values;
    this.#values = new Int32Array(2 * values.length);
    this.#values.set(values.subarray(0, 2 * this.length));
  }

  push(first: number, second: number) {
    if (this.length === this.room) this.grow();
    this.set(this.length++, first, second);
  }

  /** A radix sort on the first (0) or second (1) number. Ties keep their order. */
  sortBy(side: 0 | 1) {
    const end = 2 * this.length;
    const { least, bits } = rangeOf(this.#values, side, end);
    const step = Math.ceil(bits / Math.ceil(bits / MOST_BITS_PER_PASS));
    let spare: Int32Array = new Int32Array(this.#values.length);
    for (let shift = 0; shift < bits; shift += step) {
      sortByDigit(this.#values, spare, { side, end, least, shift, mask: 2 ** step - 1 });
      [this.#values, spare] = [spare, this.#values];
    }
  }

  sortAndDropRepeats() {
    this.sortBy(1);
    this.sortBy(0);
    let kept = 0;
    for (let index = 0; index < this.length; index++) {
      const first = this.first(index);
      const second = this.second(index);
      const repeats =
        kept > 0 && second === this.second(kept - 1) && first === this.first(kept - 1);
      if (!repeats) this.set(kept++, first, second);
    }
    this.length = kept;
  }

  /** Where a pair is in a sorted list, or -1. */
  indexOf(first: number, second: number) {
    for (let low = 0, high = this.length - 1; low <= high;) {
      const middle = (low + high) >> 1;
      const beyond = this.first(middle) - first || this.second(middle) - second;
      if (beyond === 0) return middle;
      if (beyond < 0) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }
}

function rangeOf(values: Int32Array, side: number, end: number) {
  let least = values[side]!;
  let most = least;
  for (let at = side; at < end; at += 2) {
    least = Math.min(least, values[at]!);
    most = Math.max(most, values[at]!);
  }
  return { least, bits: 32 - Math.clz32(most - least) };
}

type Digit = Record<'side' | 'end' | 'least' | 'shift' | 'mask', number>;

function sortByDigit(from: Int32Array, to: Int32Array, { side, end, least, shift, mask }: Digit) {
  const starts = new Int32Array(mask + 2);
  for (let at = side; at < end; at += 2) starts[(((from[at]! - least) >> shift) & mask) + 1]! += 2;
  for (let digit = 1; digit <= mask; digit++) starts[digit]! += starts[digit - 1]!;
  for (let at = 0; at < end; at += 2) {
    const digit = ((from[at + side]! - least) >> shift) & mask;
    const place = starts[digit]!;
    starts[digit] = place + 2;
    to[place] = from[at]!;
    to[place + 1] = from[at + 1]!;
  }
}
