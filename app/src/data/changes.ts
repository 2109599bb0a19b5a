import type { Hint } from '#core/hints.ts';
import { refresh } from './cache';

/** The paths whose answers each kind of change can alter. A person shows up in all of them. */
const AFFECTED: Record<Hint['kind'], string[]> = {
  me: ['/me', '/free', '/map'],
  crossing: ['/crossings', '/people', '/history', '/free', '/requests', '/map'],
  person: ['/'],
  request: ['/requests', '/people', '/moments', '/free'],
  moment: ['/moments', '/map', '/requests', '/threads', '/history', '/free', '/people'],
  free: ['/free', '/me', '/map'],
  thread: ['/threads'],
  notification: ['/notifications'],
};

/** One action often sends several hints. They share a refresh. */
const GATHER_MS = 30;

let gathering: { paths: string[]; done: Promise<void> } | undefined;

/** Resolves when what is on screen shows the change. */
export function refreshAfter(kind: Hint['kind']): Promise<void> {
  if (!gathering) {
    const paths: string[] = [];
    const done = new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(() => {
      gathering = undefined;
      return refresh(...paths);
    });
    gathering = { paths, done };
  }
  gathering.paths.push(...AFFECTED[kind]);
  return gathering.done;
}
