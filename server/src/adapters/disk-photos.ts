import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode } from '#server/db/faults.ts';
import type { PhotoStore } from '#server/ports/photo-store.ts';

const PLAIN_NAME = /^[\w-]{2}[\w.-]*$/;

/** A new or renamed entry survives a power cut only once its folder is synced too. */
async function syncFolder(folder: string) {
  await using handle = await open(folder);
  await handle.sync();
}

export function diskPhotoStore(folder: string): PhotoStore {
  function pathOf(name: string) {
    if (!PLAIN_NAME.test(name)) throw new Error(`Not a photo's name: ${JSON.stringify(name)}`);
    // Subfolders keep each listing small enough for backup tools and network disks.
    return join(folder, name.slice(0, 2), name);
  }

  return {
    async put(name, bytes) {
      const path = pathOf(name);
      const draft = `${path}.${randomUUID()}.part`;
      const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(draft, bytes, { flush: true, mode: 0o600 });
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      // Windows cannot sync a folder, and journals its renames.
      if (process.platform === 'win32') return;
      await syncFolder(dirname(path));
      if (created) await syncFolder(folder);
    },
    async get(name) {
      try {
        return await readFile(pathOf(name));
      } catch (error) {
        if (errorCode(error) === 'ENOENT') return null;
        throw error;
      }
    },
    async delete(name) {
      await rm(pathOf(name), { force: true });
    },
  };
}
