import { create } from 'zustand';
import type { Recording } from '#core/presence/recording/state.ts';
import type { Fix } from '#core/presence/recording/thinning.ts';
import type { LocationAccess } from '@/platform/location';

export interface Device {
  access?: LocationAccess;
  /** The latest fix, however poor. */
  fix?: Fix;
  /** The last attempt at a fix failed. */
  lost?: boolean;
  /** The system refused to start the background task. */
  taskFailed?: boolean;
  recording?: Recording | null;
}

export const useDevice = create<Device>(() => ({}));
