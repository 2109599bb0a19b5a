import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunks } from '#core/chunks.ts';

const MOST_TOGETHER = 64;
/** How long calls wait for the run before theirs, which may itself be waiting for a lock. */
const PATIENCE_MS = 10;

interface Waiting<Item, Result> extends PromiseWithResolvers<Result> {
  item: Item;
}

/**
 * Hands the calls that arrive in one turn of the event loop, or during the run before, to `runAll`,
 * which answers in their order. The busier the server, the more calls share a statement or a
 * commit. A call never joins a run that has begun, so it sees every write made before it.
 */
export function gathered<Owner extends object, Item, Result>(
  runAll: (owner: Owner, items: Item[]) => Promise<(Result | Promise<Result>)[]>,
) {
  const queues = new Map<Owner, Waiting<Item, Result>[]>();
  const lastRuns = new WeakMap<Owner, Promise<unknown>>();

  async function answer(owner: Owner, calls: Waiting<Item, Result>[]) {
    try {
      const items = calls.map(({ item }) => item);
      const results = await runAll(owner, items);
      calls.forEach(({ resolve }, at) => resolve(results[at]!));
    } catch (error) {
      for (const { reject } of calls) reject(error);
    }
  }

  async function runInTurn(owner: Owner, queue: Waiting<Item, Result>[]) {
    const patience = Promise.withResolvers();
    const timer = setTimeout(patience.resolve, PATIENCE_MS);
    await Promise.race([lastRuns.get(owner) ?? Promise.resolve(), patience.promise]);
    clearTimeout(timer);
    await nextTurn();
    queues.delete(owner);
    const runs = [...chunks(queue, MOST_TOGETHER)].map((calls) => answer(owner, calls));
    lastRuns.set(owner, Promise.all(runs));
  }

  function openQueue(owner: Owner) {
    const queue: Waiting<Item, Result>[] = [];
    queues.set(owner, queue);
    void runInTurn(owner, queue);
    return queue;
  }

  return (owner: Owner, item: Item) => {
    const call = { item, ...Promise.withResolvers<Result>() };
    (queues.get(owner) ?? openQueue(owner)).push(call);
    return call.promise;
  };
}
