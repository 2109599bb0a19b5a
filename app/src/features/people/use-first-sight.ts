import { useEffect, useState } from 'react';
import type { Person } from '#core/people/contract.ts';
import { keep, readKept } from '@/data/kept';

const KEY = 'reveals-seen';
const MOST_KEPT = 200;

const readSeen = () => readKept<string[]>(KEY) ?? [];

function revealOf({ id, connected, crossings, tier }: Person) {
  if (connected) return `${id} connected`;
  return crossings >= 3 ? `${id} ${tier}` : undefined;
}

/** Names a reveal or a Connection that the member is seeing for the first time. Most happen in a pocket. */
export function useFirstSight(person: Person | undefined) {
  const [seenBefore] = useState(readSeen);
  const reveal = person && revealOf(person);
  useEffect(() => {
    if (reveal) keep(KEY, [...new Set([reveal, ...readSeen()])].slice(0, MOST_KEPT));
  }, [reveal]);
  return reveal && !seenBefore.includes(reveal) ? reveal : undefined;
}
