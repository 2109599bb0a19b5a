import { useState } from 'react';
import type { Me } from '#core/profile/contract.ts';
import { cache } from './cache';
import { useRead } from './read';
import { services } from './services';

/** The member's own account. Screens behind sign-in open only once it is there. */
export function useMe(): Me {
  const { data } = useRead('GET /me');
  // At sign-out the cache empties while the screen is still closing.
  const [first] = useState(data);
  return (data ?? first) as Me;
}

/** For the routes that answer with the account. */
export const setMe = (me: Me) => void cache.setQueryData(['GET /me'], me);

export const prefetchMe = () =>
  cache.prefetchQuery({ queryKey: ['GET /me'], queryFn: () => services.data.call('GET /me') });
