import { useCallback, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { create } from 'zustand';
import { services } from './services';

/** The member's drafts and preferences: on this device only, and until they sign out. */
const useKeptValues = create<Record<string, unknown>>(() => ({}));

const KEY = 'kept';

export async function openKept() {
  const stored = await services.storage.getItem(KEY);
  useKeptValues.setState(JSON.parse(stored ?? '{}') as Record<string, unknown>, true);
}

export async function wipeKept() {
  useKeptValues.setState({}, true);
  await services.storage.removeItem(KEY);
}

export const readKept = <Value>(key: string) => useKeptValues.getState()[key] as Value | undefined;

/** `undefined` forgets it. */
export function keep(key: string, value: unknown) {
  useKeptValues.setState({ [key]: value });
  void services.storage.setItem(KEY, JSON.stringify(useKeptValues.getState()));
}

/** `useState` that survives leaving the screen and closing the app. */
export function useKept<Value>(key: string, initial: Value) {
  const value = useKeptValues((values) => values[key] as Value | undefined);
  const set = useCallback((next: Value | undefined) => keep(key, next), [key]);
  return [value ?? initial, set] as const;
}

/** Keeps a form's values as they are typed. Start the form from `readKept(key)`. */
export function useDraft<Form extends FieldValues>(
  key: string,
  { subscribe }: UseFormReturn<Form>,
) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && keep(key, values),
      }),
    [key, subscribe],
  );
  return { discard: () => keep(key, undefined) };
}
