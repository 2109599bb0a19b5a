import { useCallback } from 'react';
import { create } from 'zustand';
import { inTurn } from '#core/in-turn.ts';
import { readJson } from '#core/stored-json.ts';
import { services } from './services';

/** The member's drafts and preferences: on this device only, and until they sign out. */
const useKeptValues = create<Record<string, unknown>>(() => ({}));

export const KEPT_KEY = 'kept';

const inOrder = inTurn();

const readStored = async () =>
  (await readJson<Record<string, unknown>>(services.storage, KEPT_KEY)) ?? {};

export const openKept = async () => useKeptValues.setState(await inOrder(readStored), true);

export async function wipeKept() {
  useKeptValues.setState({}, true);
  await inOrder(() => services.storage.removeItem(KEPT_KEY));
}

export const readKept = <Value>(key: string) => useKeptValues.getState()[key] as Value | undefined;

/** `undefined` forgets it. */
export function keep(key: string, value: unknown) {
  useKeptValues.setState({ [key]: value });
  // Browser tabs share their storage, so only this one value is replaced.
  const write = async () =>
    services.storage.setItem(KEPT_KEY, JSON.stringify({ ...(await readStored()), [key]: value }));
  // On a full device it still lasts until the app closes.
  inOrder(write).catch(() => undefined);
}

/** `useState` that survives leaving the screen and closing the app. */
export function useKept<Value>(key: string, initial: Value) {
  const value = useKeptValues((values) => values[key] as Value | undefined);
  const set = useCallback((next: Value | undefined) => keep(key, next), [key]);
  return [value ?? initial, set] as const;
}
