import { useRef, useState } from 'react';
import { failureText } from '@/i18n/errors';
import { toast } from './toast';

/** Runs `work` one at a time: `busy` while its promise is pending, and a toast if it fails. */
export function useAction<Input extends unknown[]>(work: (...input: Input) => unknown) {
  const [busy, setBusy] = useState(false);
  // State would be one render late for a second tap in the same frame.
  const running = useRef(false);

  function run(...input: Input) {
    if (running.current) return;
    const result = work(...input);
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result
      .catch((error: unknown) => toast(failureText(error), { failure: true }))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
