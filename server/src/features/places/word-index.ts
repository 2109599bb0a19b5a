/** The words that begin with a prefix, as positions in the sorted vocabulary. */
type Span = [from: number, to: number];

export interface Matches {
  /** Every matching name is among these, some more than once. */
  candidates: Int32Array;
  includes: (name: number) => boolean;
}

/** Finds names, by their order of addition, from the beginnings of their words. */
export class WordIndex {
  #ids = new Map<string, number>();
  #vocabulary: string[] = [];
  /** Name `n` has the words from `#wordsStart[n]` up to `#wordsStart[n + 1]`. */
  #words: number[] = [];
  #wordsStart = [0];
  /** The same the other way round: the names of each word. */
  #names = new Int32Array();
  #namesStart = new Int32Array();

  add(words: string[]) {
    for (const word of words) {
      if (!this.#ids.has(word)) this.#ids.set(word, this.#ids.size);
      this.#words.push(this.#ids.get(word)!);
    }
    this.#wordsStart.push(this.#words.length);
  }

  finish() {
    this.#vocabulary = [...this.#ids.keys()].sort();
    const sortedId = new Int32Array(this.#ids.size);
    this.#vocabulary.forEach((word, rank) => (sortedId[this.#ids.get(word)!] = rank));
    this.#ids.clear();
    this.#words = this.#words.map((id) => sortedId[id]!);

    const start = new Int32Array(this.#vocabulary.length + 1);
    for (const word of this.#words) start[word + 1]!++;
    for (let word = 1; word < start.length; word++) start[word]! += start[word - 1]!;
    this.#namesStart = start.slice();
    this.#names = new Int32Array(this.#words.length);
    for (let name = 0, at = 0; at < this.#words.length; at++) {
      while (at >= this.#wordsStart[name + 1]!) name++;
      this.#names[start[this.#words[at]!]!++] = name;
    }
  }

  /** The names in which each of one or more prefixes begins a word. */
  match(prefixes: string[]): Matches {
    const spans = prefixes.map((prefix): Span => [
      this.#rank(prefix),
      this.#rank(`${prefix}\uffff`),
    ]);
    return {
      candidates: spans
        .map(([from, to]) => this.#names.subarray(this.#namesStart[from], this.#namesStart[to]))
        .reduce((fewest, names) => (names.length < fewest.length ? names : fewest)),
      includes: (name) => spans.every((span) => this.#hasWordIn(name, span)),
    };
  }

  #hasWordIn(name: number, span: Span) {
    for (let at = this.#wordsStart[name]!; at < this.#wordsStart[name + 1]!; at++) {
      const word = this.#words[at]!;
      if (word >= span[0] && word < span[1]) return true;
    }
    return false;
  }

  /** How many words of the vocabulary sort before this one. */
  #rank(word: string) {
    let low = 0;
    let high = this.#vocabulary.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.#vocabulary[middle]! < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
