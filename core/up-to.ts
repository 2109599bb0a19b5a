/** The whole numbers from one to another, both included. */
export function upTo(first: number, last: number): number[] {
  const numbers = [];
  for (let next = first; next <= last; next++) numbers.push(next);
  return numbers;
}
