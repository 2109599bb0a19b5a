import type { Feature } from '#server/feature.ts';
import { readPhoto } from './photo-files.ts';
import { deletePhotos } from './photos.ts';
import { loadMe } from './queries.ts';
import { handlers } from './routes.ts';
import { sweepStrayFiles } from './stray-files.ts';

export const profile: Feature = {
  handlers,
  jobs: [sweepStrayFiles],
  async exportData(ctx, viewer) {
    const { photos, zoneKey: _, ...me } = await loadMe(ctx, viewer);
    const files: Record<string, unknown> = { 'profile.json': me };
    for (const [index, { id }] of photos.entries()) {
      files[`photos/${index + 1}.jpg`] = (await readPhoto(ctx, id)).content;
    }
    return files;
  },
  async erase(change, memberKey, ctx) {
    await deletePhotos(change, ctx, { memberKey });
  },
};
