/** Runs `work` one at a time. Callers who arrive during a run share the next one. */
export function lane(work: () => Promise<void>) {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return {
    run: () => {
      if (!next) {
        next = running.then(() => {
          next = undefined;
          return work();
        });
        running = Promise.allSettled([next]);
      }
      return next;
    },
    idle: () => running,
  };
}
