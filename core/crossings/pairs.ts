import { countingSort } from './counting-sort.ts';

function doubled(keys: Int32Array) {
  const larger = new Int32Array(2 * keys.length);
  larger.set(keys);
  return larger;
}

/** A list of pairs of member keys. `a` holds the smaller of each. */
export class Pairs {
  a: Int32Array;
  b: Int32Array;
  length = 0;
  readonly #keyCount: number;

  constructor(room: number, lastKey: number) {
    this.a = new Int32Array(room + 1);
    this.b = new Int32Array(room + 1);
    this.#keyCount = lastKey + 1;
  }

  add(one: number, other: number) {
    if (this.length === this.a.length) this.#makeRoom();
    // Math.min is a branch, which the processor would guess wrong half the time.
    const smaller = other ^ ((one ^ other) & ((one - other) >> 31));
    this.a[this.length] = smaller;
    this.b[this.length++] = one ^ other ^ smaller;
  }

  /** People who travel together match again and again. Memory follows the pairs, not the matches. */
  #makeRoom() {
    this.dropRepeats();
    if (2 * this.length > this.a.length) [this.a, this.b] = [doubled(this.a), doubled(this.b)];
  }

  /** Leaves each pair once, in the order of `a`. */
  dropRepeats() {
    const { a, b } = this;
    const { starts, sorted } = countingSort(a.subarray(0, this.length), b, this.#keyCount);
    const listedWith = new Int32Array(this.#keyCount);
    let kept = 0;
    for (let member = 1; member < listedWith.length; member++) {
      for (let index = starts[member]!, end = starts[member + 1]!; index < end; index++) {
        const other = sorted[index]!;
        a[kept] = member;
        b[kept] = other;
        kept += Number(listedWith[other] !== member);
        listedWith[other] = member;
      }
    }
    this.length = kept;
  }

  /** Removes the pairs whose index is marked with a 1. */
  drop(marked: Uint8Array) {
    const { length } = this;
    this.length = 0;
    for (let index = 0; index < length; index++) {
      if (!marked[index]) this.add(this.a[index]!, this.b[index]!);
    }
  }

  /** Where a pair is once repeats are dropped, or -1. */
  indexOf(a: number, b: number) {
    let low = 0;
    for (let high = this.length; low < high;) {
      const middle = (low + high) >> 1;
      if (this.a[middle]! < a) low = middle + 1;
      else high = middle;
    }
    for (; low < this.length && this.a[low] === a; low++) if (this.b[low] === b) return low;
    return -1;
  }
}
