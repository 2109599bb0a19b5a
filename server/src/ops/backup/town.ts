import type { Context } from '#server/context.ts';

export interface Town extends Pick<Context, 'db' | 'photos' | 'settings'> {
  progress(text: string): void;
}

const PHOTOS_AT_ONCE = 16;

/** Each photo waits on a disk or a network, so several share the list. */
export async function eachPhoto<Photo>(
  photos: IteratorObject<Photo>,
  copy: (photo: Photo) => Promise<void>,
) {
  const copyRest = async () => {
    for (const photo of photos) await copy(photo);
  };
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, copyRest));
}
