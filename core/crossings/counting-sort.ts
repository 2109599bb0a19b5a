/** For each key below `keyCount`, how many keys are smaller. One more entry holds the total. */
function startsOf(keys: Int32Array, keyCount: number) {
  const starts = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) starts[keys[index]! + 1]!++;
  for (let key = 1; key <= keyCount; key++) starts[key]! += starts[key - 1]!;
  return starts;
}

/** Sorts values by their keys. Those of key `k` end up from `starts[k]` up to `starts[k + 1]`. */
export function countingSort(keys: Int32Array, values: Int32Array, keyCount: number) {
  const starts = startsOf(keys, keyCount);
  const sorted = new Int32Array(keys.length);
  const next = starts.slice();
  for (let index = 0; index < keys.length; index++) sorted[next[keys[index]!]!++] = values[index]!;
  return { starts, sorted };
}
