import { join } from 'node:path';
import { cached, fromCondaForge } from './cache.js';
import { findOnPath } from './paths.js';
import { task } from './task.js';

const MAJOR = 24;

/** npm's `node` package only runs an install script, which npm may block, to fetch one of these. */
async function nodeFromNpm() {
  const { platform, arch } = process;
  const windows = platform === 'win32';
  const appleSilicon = platform === 'darwin' && arch === 'arm64';
  const name = `node-${windows ? 'win' : appleSilicon ? 'bin-darwin' : platform}-${arch}`;
  const install = ['npm', 'install', '--no-save', `${name}@${MAJOR}`];
  const prefix = await cached(`${name}-${MAJOR}`, (folder) =>
    task(`Getting Node ${MAJOR} from npm`, [...install, '--prefix', folder]),
  );
  return join(prefix, 'node_modules', name, 'bin', windows ? 'node.exe' : 'node');
}

/** The path of a Node that is recent enough. The machine's own is left as it is. */
export async function findNode() {
  if (parseInt(process.versions.node) >= MAJOR) return process.execPath;
  if (findOnPath('micromamba')) return join(await fromCondaForge(`nodejs=${MAJOR}`), 'node');
  return nodeFromNpm();
}
