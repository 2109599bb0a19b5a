import type { KeyValueStore } from '../../clients.ts';
import type { Point } from '../../geo.ts';
import { inTurn } from '../../in-turn.ts';
import { parseStored } from '../../stored-json.ts';
import { PING_RULES } from '../pings.ts';
import type { VisibilityFacts } from '../visibility.ts';
import { isInvisible, takeBackgroundFixes, takeOpenFix } from './filter.ts';
import { createLocker, type Cipher } from './locker.ts';
import {
  emptyTrail,
  newRecording,
  type Choices,
  type QueuedPing,
  type Recording,
} from './state.ts';
import type { Fix } from './thinning.ts';
import { isPrivate, withZone, zoneAround, type Zone } from './zones.ts';

const KEY = 'recording';

type Stored = Recording | null;

interface Parts {
  storage: KeyValueStore;
  cipher: Cipher;
  now: () => number;
  /** Rejects when the pings should be kept. `invisible`: the member went Invisible elsewhere. */
  upload: (pings: QueuedPing[]) => Promise<'done' | 'invisible'>;
  onChange?: (recording: Stored) => void;
}

const wantsBackground = (recording: Stored, now: number) =>
  recording !== null && recording.background && !isInvisible(recording, now);

/** Drops what the server would refuse, and what a zone added since has come to cover. */
function tidy(recording: Recording, now: number) {
  if (isInvisible(recording, now)) recording.trail = emptyTrail();
  const { trail, zones } = recording;
  trail.queue = trail.queue.filter(
    (ping) => now - Date.parse(ping.recordedAt) < PING_RULES.maxAgeMs && !isPrivate(zones, ping),
  );
  trail.uploadDue &&= trail.queue.length > 0;
}

/** Turns one member's fixes into pings, through a queue that outlives the process. */
export function createRecorder({ storage, cipher, now, upload, onChange }: Parts) {
  const locker = createLocker(storage, cipher);
  const inStorage = inTurn();
  const onNetwork = inTurn();

  // Storage is read every time, because another browser tab may have added a zone.
  const replace = (next: (stored: Stored) => Stored | Promise<Stored>) =>
    inStorage(async () => {
      const before = await storage.getItem(KEY);
      const recording = await next(parseStored<Recording>(before));
      if (recording) tidy(recording, now());
      const after = recording && JSON.stringify(recording);
      if (after !== before) await (after ? storage.setItem(KEY, after) : storage.removeItem(KEY));
      onChange?.(recording);
      return recording;
    });

  const edit = (change: (recording: Recording) => unknown) =>
    replace((recording) => {
      if (recording) change(recording);
      return recording;
    });

  const flush = () =>
    onNetwork(async () => {
      const recording = await replace((stored) => stored);
      if (!recording?.trail.uploadDue) return recording;
      const { queue } = recording.trail;
      const outcome = await upload(queue).catch(() => 'kept');
      if (outcome === 'kept') return recording;
      const sent = new Set(queue.map(({ recordedAt }) => recordedAt));
      return edit((latest) => {
        latest.trail.queue = latest.trail.queue.filter(({ recordedAt }) => !sent.has(recordedAt));
        if (outcome === 'invisible') latest.visibility = { visibility: outcome, openUntil: null };
      });
    });

  /** Zones that cannot be locked are lost, and the device then asks for home again. */
  async function putAway(leaving: Stored) {
    if (leaving?.zoneKey) await locker.lock(leaving.zones, leaving.zoneKey).catch(() => undefined);
    return null;
  }

  return {
    /** Records for this member from now on, with the zones that they left on this device. */
    follow: (memberId: string, visibility: VisibilityFacts, zoneKey?: string) =>
      replace(async (stored) => {
        if (stored?.memberId === memberId) return { ...stored, visibility, zoneKey };
        await putAway(stored);
        const zones = zoneKey ? await locker.open(zoneKey) : [];
        const homeAsked = zones.some(({ kind }) => kind === 'home');
        return { ...newRecording(memberId, visibility), zoneKey, zones, homeAsked };
      }),

    /** Leaves nothing that another user of the device could read. */
    forget: () => replace(putAway),

    choose: (choices: Partial<Omit<Choices, 'zones'>>) =>
      edit((recording) => Object.assign(recording, choices)),

    addZone: (point: Point, kind: Zone['kind']) =>
      edit((recording) => {
        recording.zones = withZone(recording.zones, zoneAround(point, kind));
        recording.homeAsked ||= kind === 'home';
      }),

    removeZone: (zone: Zone) =>
      edit((recording) => {
        recording.zones = recording.zones.filter(
          ({ kind, cells }) => kind !== zone.kind || cells.join() !== zone.cells.join(),
        );
      }),

    async recordOpen(fix: Fix) {
      await edit((recording) => takeOpenFix(recording, fix));
      await flush();
    },

    /** Queues first, since the system may end the launch during the upload. False: stop the task. */
    async recordBackground(fixes: Fix[]): Promise<boolean> {
      await edit((recording) => recording.background && takeBackgroundFixes(recording, fixes));
      return wantsBackground(await flush(), now());
    },
  };
}
