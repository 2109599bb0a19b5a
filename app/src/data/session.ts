import { create } from 'zustand';
import type { Failure } from '#core/api-error.ts';
import type { Session, Unsubscribe } from '#core/clients.ts';
import { inTurn } from '#core/in-turn.ts';
import { forgetAnnouncements } from '@/platform/announce';
import { forgetPictures } from '@/platform/Picture';
import { cache } from './cache';
import { openKept, wipeKept } from './kept';
import { prefetchMe } from './me';
import { tick } from './now';
import { services } from './services';
import { openStoredCache, wipeStoredCache } from './stored-cache';

interface SessionState {
  /** `undefined` until storage has been read. */
  session?: Session | null;
  /** Why the server ended the last sign-in. */
  refusal?: Failure;
}

export const useSession = create<SessionState>(() => ({}));

let stopStoring: Unsubscribe | undefined;

/** Leaves nothing of a member for the next user of the device. */
async function wipe() {
  stopStoring?.();
  forgetAnnouncements();
  await Promise.all([wipeStoredCache(), wipeKept(), forgetPictures()]);
}

async function enter(session: Session | null, refusal?: Failure) {
  const before = useSession.getState().session;
  if (session && session.memberId === before?.memberId) return;
  if (before || !session) {
    useSession.setState({ session: null, refusal });
    await wipe();
  }
  if (!session) return;
  // A call that outlived the last sign-in may have written here since the wipe.
  cache.clear();
  tick();
  [stopStoring] = await Promise.all([openStoredCache(session.memberId), openKept()]);
  // Just signed in: the account says which screen comes next.
  if (before === null) await prefetchMe();
  useSession.setState({ session, refusal: undefined });
}

const inOrder = inTurn();

export const restoreSession = () => inOrder(async () => enter(await services.auth.restore()));

export const followSession = (): Unsubscribe =>
  services.auth.onChange((session, refusal) => void inOrder(() => enter(session, refusal)));
