import { Overlays } from './Overlays';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** Its content is mounted only while it is open. */
export function Sheet({ open = true, ...frame }: SheetFrameProps & { open?: boolean }) {
  return open ? <SheetFrame {...frame} above={<Overlays />} /> : null;
}
