import { useEffect, useState } from 'react';
import type { Person } from '#core/people/contract.ts';
import { keep, readKept, useKept } from '@/data/kept';

const KEY = 'reveals-seen';
const MOST_KEPT = 200;

const readSeen = () => readKept<string[]>(KEY) ?? [];

function revealOf({ id, connected, crossings, tier }: Person, seen: string[]) {
  const connection = `${id} connected`;
  if (connected) return connection;
  // Crossings show nothing new of a former Connection.
  return crossings >= 3 && !seen.includes(connection) ? `${id} ${tier}` : undefined;
}

/** Names a reveal or a Connection that the member is seeing for the first time. Most happen in a pocket. */
export function useFirstSight(person: Person | undefined) {
  const [seen] = useKept<string[]>(KEY, []);
  const [seenBefore] = useState(seen);
  const reveal = person && revealOf(person, seen);
  useEffect(() => {
    if (reveal) keep(KEY, [...new Set([reveal, ...readSeen()])].slice(0, MOST_KEPT));
  }, [reveal]);
  return reveal && !seenBefore.includes(reveal) ? reveal : undefined;
}
