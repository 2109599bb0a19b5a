import { readFileSync, statfsSync } from 'node:fs';
import { chmod, mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MEMORY = '/dev/shm';
const BYTES_NEEDED = 3e9;

/** In a container it is often 64 MB, and may hold no program. */
function isUsable() {
  if (process.platform !== 'linux') return false;
  const mounts = readFileSync('/proc/mounts', 'utf8').split('\n');
  const mount = mounts.findLast((line) => line.includes(` ${MEMORY} `));
  if (!mount || mount.includes('noexec')) return false;
  const { bavail, bsize } = statfsSync(MEMORY);
  return bavail * bsize > BYTES_NEEDED;
}

/** An empty folder, in memory where the machine allows it. */
export async function memoryFolder() {
  const folder = await mkdtempDisposable(join(isUsable() ? MEMORY : tmpdir(), 'test-'));
  // PostgreSQL may run as another user.
  await chmod(folder.path, 0o711);
  return folder;
}
