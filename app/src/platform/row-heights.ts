/** In points, for a row that has never been drawn. */
const GUESS = 80;

/** The heights of a list's rows, counted from the edge where it opens. */
export function rowHeights() {
  const heights: (number | undefined)[] = [];
  const heightOf = (row: number) => heights[row] ?? GUESS;
  return {
    note: (row: number, height: number) => void (heights[row] = height),
    between(first: number, end: number) {
      let sum = 0;
      for (let row = first; row < end; row++) sum += heightOf(row);
      return sum;
    },
    rowAt(distance: number) {
      let row = 0;
      for (let reach = heightOf(0); reach <= distance; reach += heightOf(row)) row++;
      return row;
    },
  };
}
