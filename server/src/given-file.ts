import { statSync } from 'node:fs';
import { OperatorError } from './operator-error.ts';

/** For a path that the operator gave. */
export function requireFile(path: string) {
  const found = statSync(path, { throwIfNoEntry: false });
  if (found?.isDirectory()) throw new OperatorError(`${path} is a folder. Name a file in it.`);
  if (!found?.isFile()) throw new OperatorError(`There is no file at ${path}.`);
  if (found.size === 0) throw new OperatorError(`${path} is empty.`);
  return found;
}
