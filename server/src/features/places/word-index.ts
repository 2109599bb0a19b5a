/** A set of names, a bit for each. Two common words then meet in microseconds. */
type Bits = Int32Array;

function* namesIn(bits: Bits) {
  for (let at = 0; at < bits.length; at++) {
    for (let rest = bits[at]!; rest !== 0; rest &= rest - 1) {
      yield at * 32 + 31 - Math.clz32(rest & -rest);
    }
  }
}

/** How many words of a sorted list come before this one. */
function rank(sorted: string[], word: string) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Gives a search for the names, numbered from 0, in which each of some prefixes begins a word. */
export function indexByWords(namesOfWord: Map<string, number[]>, count: number) {
  const vocabulary = [...namesOfWord.keys()].sort();
  // In the vocabulary's order, so that the names of all words with one prefix are side by side.
  const names = Int32Array.from(vocabulary.flatMap((word) => namesOfWord.get(word)!));
  const starts = [0];
  for (const word of vocabulary) starts.push(starts.at(-1)! + namesOfWord.get(word)!.length);
  namesOfWord.clear();

  function namesWith(prefix: string, among?: Bits): Bits {
    const bits = new Int32Array(Math.ceil(count / 32));
    const end = starts[rank(vocabulary, `${prefix}\uffff`)]!;
    for (let at = starts[rank(vocabulary, prefix)]!; at < end; at++) {
      const name = names[at]!;
      bits[name >>> 5]! |= (1 << name) & (among ? among[name >>> 5]! : -1);
    }
    return bits;
  }

  return ([first = '', ...others]: string[]) => {
    const bits = others.reduce((among, prefix) => namesWith(prefix, among), namesWith(first));
    return {
      has: (name: number) => (bits[name >>> 5]! & (1 << name)) !== 0,
      values: () => namesIn(bits),
    };
  };
}
