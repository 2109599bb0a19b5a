// Redraws every icon from the reveal ring: node bin/run.js scripts/web-app/draw-icons.ts
import sharp from 'sharp';

const [TEAL, PAPER, MARIGOLD] = ['#0B7268', '#FBF7F1', '#F2A33A'];
const SEGMENTS = 5;
const FILLED = 3;
const GAP_DEGREES = 25;

function segment(index: number, colour: string) {
  const end = ((360 / SEGMENTS - GAP_DEGREES) * Math.PI) / 180;
  return `<path d="M0 -1A1 1 0 0 1 ${Math.sin(end)} ${-Math.cos(end)}" fill="none" stroke="${colour}"
    transform="rotate(${(index * 360) / SEGMENTS + GAP_DEGREES / 2})" stroke-width=".26"
    stroke-linecap="round" opacity="${index < FILLED ? 1 : 0.4}"/>`;
}

/** `radius` is a share of the picture's width. */
const mark = (radius: number, ring = PAPER, dot = MARIGOLD) =>
  `<g transform="scale(${radius * 100})"><circle r=".5" fill="${dot}"/>
    ${Array.from({ length: SEGMENTS }, (_, index) => segment(index, ring)).join('')}</g>`;

const ground = (cornerRadius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${TEAL}"/>`;

const square = ground(0) + mark(0.29);
const rounded = ground(22) + mark(0.29);
const silhouette = mark(0.4, 'white', 'white');

const ICONS: [path: string, pixels: number, drawing: string][] = [
  ['app/assets/icon.png', 1024, square],
  ['app/assets/adaptive-icon.png', 1024, mark(0.19)],
  ['app/assets/splash.png', 512, ground(50) + mark(0.29)],
  ['app/assets/notification-icon.png', 96, silhouette],
  ['public/icons/48.png', 48, rounded],
  ['public/icons/192.png', 192, rounded],
  ['public/icons/512.png', 512, rounded],
  ['public/icons/maskable.png', 512, square],
  ['public/icons/apple.png', 180, square],
  ['public/icons/badge.png', 96, silhouette],
];

for (const [path, pixels, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="-50 -50 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(path);
}
