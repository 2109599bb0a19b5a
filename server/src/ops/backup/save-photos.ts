import type { Tables } from '#server/db/tables.ts';
import { filesOfPhoto, photoFile } from '#server/features/profile/photo-files.ts';
import type { NewArchive } from './archive.ts';
import { encodePage, PHOTOS, type Row } from './format.ts';
import { eachPhoto, type Town } from './town.ts';

type FilesOf = (row: never) => string[];

/** The tables whose rows keep files in the photo store. */
export const FILES_OF: Record<string, FilesOf> = {
  photos: (photo: Tables['photos']) => Object.values(filesOfPhoto(photo)),
  reportPhotos: ({ id }: Tables['reportPhotos']) => [photoFile(id)],
};

export interface PhotoPage {
  name: string;
  rows: Row[];
  filesOf: FilesOf;
}

/** Saves each photo whole or not at all: one deleted since its row was read leaves no trace. */
export async function savePhotos(town: Town, archive: NewArchive, pages: PhotoPage[]) {
  const counts = { photoFiles: 0, missingFiles: 0 };
  for (const { name, rows, filesOf } of pages) {
    const whole = new Set(rows);
    await eachPhoto(rows.values(), async (row) => {
      const files = filesOf(row as never);
      const contents = await Promise.all(files.map((file) => town.photos.get(file)));
      if (!contents.every((bytes) => bytes !== null)) {
        whole.delete(row);
        counts.missingFiles += files.length;
        return;
      }
      contents.forEach((bytes, index) => archive.add(PHOTOS + files[index], bytes));
      counts.photoFiles += files.length;
      town.progress(`Saving photo files: ${counts.photoFiles}`);
    });
    archive.add(name, encodePage([...whole]));
  }
  return counts;
}
