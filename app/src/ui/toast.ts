import { create } from 'zustand';
import { SECOND } from '#core/time.ts';
import { announce } from '@/platform/announce';

interface Toast {
  text: string;
  failure?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ shown?: Toast }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast() {
  clearTimeout(timer);
  useToast.setState({ shown: undefined });
}

/** One passing line over whatever is on screen. It replaces the one before. */
export function toast(text: string, options: Omit<Toast, 'text'> = {}) {
  clearTimeout(timer);
  useToast.setState({ shown: { text, ...options } });
  announce(text);
  timer = setTimeout(dismissToast, (options.failure || options.action ? 7 : 4) * SECOND);
}
