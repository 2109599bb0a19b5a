import { memo } from 'react';
import { create } from 'zustand';
import { ApiError } from '#core/api-error.ts';
import { Unloaded } from '@/ui/Unloaded';
import type * as native from './later';
import type * as Screens from './later-screens';

const useFetched = create<{ screens?: typeof Screens; error?: ApiError }>(() => ({}));

/** Called ahead of need, so that a screen opens at once, and still does when the network has gone. */
export const fetchLaterScreens = () =>
  import('./later-screens').then(
    (screens) => useFetched.setState({ screens }),
    (cause: unknown) =>
      useFetched.setState({ error: new ApiError(0, { code: 'offline', message: String(cause) }) }),
  );

export const later: typeof native.later = (name) =>
  memo(function Later() {
    const { screens, error = null } = useFetched();
    const Wanted = screens?.[name];
    return Wanted ? <Wanted /> : <Unloaded error={error} retry={fetchLaterScreens} />;
  });
