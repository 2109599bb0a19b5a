import type { Map as Libre } from 'maplibre-gl';

const PIXEL_RATIO = 4;

/** Names a picture for the style: a disc in the middle of a square. Lengths are in points. */
export const spot = (side: number, radius: number, color: string) => [side, radius, color].join();

export function drawSpot(map: Libre, name: string) {
  const [side = 0, radius = 0] = name.split(',', 2).map((length) => Number(length) * PIXEL_RATIO);
  const pen = new OffscreenCanvas(side, side).getContext('2d')!;
  pen.fillStyle = name.split(',')[2]!;
  pen.arc(side / 2, side / 2, radius, 0, 2 * Math.PI);
  pen.fill();
  map.addImage(name, pen.getImageData(0, 0, side, side), { pixelRatio: PIXEL_RATIO });
}
