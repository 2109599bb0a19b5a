import { useCallback, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { services } from './services';

/** The member's drafts and preferences: on this device only, and until they sign out. */
const useKeptValues = create(
  persist<Record<string, unknown>>(() => ({}), {
    name: 'kept',
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (key) => services.storage.getItem(key),
      setItem: (key, value) => services.storage.setItem(key, value),
      removeItem: (key) => services.storage.removeItem(key),
    })),
  }),
);

export const openKept = () => useKeptValues.persist.rehydrate();
export const wipeKept = () => useKeptValues.setState({}, true);

export const readKept = <Value>(key: string) => useKeptValues.getState()[key] as Value | undefined;

/** `undefined` forgets it. */
export const keep = (key: string, value: unknown) => void useKeptValues.setState({ [key]: value });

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
