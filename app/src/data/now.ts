import { create } from 'zustand';
import { SECOND } from '#core/time.ts';
import { services } from './services';

const useClock = create(() => Date.now());

/** Less than this is not worth drawing every time on screen again. */
const SMALLEST_STEP_MS = 15 * SECOND;

export function tick() {
  const now = services.data.now();
  if (Math.abs(now - useClock.getState()) >= SMALLEST_STEP_MS) useClock.setState(now, true);
}

/** The time by the server's clock, to within a minute. For the exact time, `services.data.now()`. */
export const useNow = () => useClock();

export const toServerTime = (deviceTime: number) => deviceTime + services.data.now() - Date.now();
