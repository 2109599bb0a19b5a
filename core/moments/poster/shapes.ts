/** The attributes of an SVG path. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A poster is a picture, so its inks stay the same in the dark. */
export const INK = '#1F2430';
export const WHITE = '#FFFDF8';
export const TEAL = '#0B7268';
export const MINT = '#4DB6A5';
export const MARIGOLD = '#F2A33A';
export const RUST = '#C9552B';

export const solid = (fill: string, ...paths: string[]): Shape => ({ d: paths.join(''), fill });

export const line = (stroke: string, strokeWidth: number, d: string): Shape => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});

export const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;

export const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

/** A shape grown by `radius` on every side, which rounds its corners. */
export const rounded = (fill: string, radius: number, d: string): Shape => ({
  ...line(fill, 2 * radius, d),
  fill,
});
