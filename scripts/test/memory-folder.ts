import { readFileSync, statfsSync } from 'node:fs';
import { chmod, mkdir, mkdtempDisposable, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MEMORY = '/dev/shm';
const BYTES_NEEDED = 4e9;

/** In a container it is often 64 MB, and may hold no program. */
function isUsable() {
  if (process.platform !== 'linux') return false;
  const mounts = readFileSync('/proc/mounts', 'utf8').split('\n');
  const mount = mounts.findLast((line) => line.includes(` ${MEMORY} `));
  if (!mount || mount.includes('noexec')) return false;
  const { bavail, bsize } = statfsSync(MEMORY);
  return bavail * bsize > BYTES_NEEDED;
}

/** A temporary folder, in memory where the machine allows it. */
export async function memoryFolder() {
  const folder = await mkdtempDisposable(join(isUsable() ? MEMORY : tmpdir(), 'test-'));
  // PostgreSQL may run as another user.
  await chmod(folder.path, 0o711);
  // Metro keeps what it has compiled in the temporary folder, and that must outlast a run.
  const compiled = join(tmpdir(), 'metro-cache');
  await mkdir(compiled, { recursive: true });
  await symlink(compiled, join(folder.path, 'metro-cache'), 'junction');
  return folder;
}
