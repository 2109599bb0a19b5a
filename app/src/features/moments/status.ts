import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import type { Tone } from '@/ui/tokens';

export const STATUS_TONES = {
  cancelled: 'danger',
  declined: 'neutral',
  removed: 'neutral',
  attended: 'teal',
  ended: 'neutral',
  hosting: 'teal',
  accepted: 'teal',
  requested: 'marigold',
  waitlisted: 'marigold',
  invited: 'marigold',
} satisfies Record<string, Tone>;

/** The one word for where the viewer stands with a Moment, if they stand anywhere. */
export function statusOf({
  state,
  myState,
  hosting,
  attended,
}: Moment): keyof typeof STATUS_TONES | null {
  if (state === 'cancelled') return state;
  if (myState === 'declined' || myState === 'removed') return myState;
  if (state === 'ended') return attended ? 'attended' : state;
  if (hosting) return 'hosting';
  return myState === 'left' ? null : myState;
}

export const choosesGuests = ({ hosting, meetNow, state }: Moment) =>
  hosting && !meetNow && !isOver(state);

/** The viewer's fellow participants. Someone without a spot knows none of them. */
export const othersIn = ({ participants }: Moment, viewerId: string) =>
  participants.filter((other) => 'id' in other).filter(({ id }) => id !== viewerId);
