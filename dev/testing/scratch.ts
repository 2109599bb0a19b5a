import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** An empty folder, for `await using`. */
export const scratchFolder = () => mkdtempDisposable(join(tmpdir(), 'proximity-'));
