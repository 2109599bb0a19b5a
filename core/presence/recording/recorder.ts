import type { KeyValueStore } from '../../clients.ts';
import type { Point } from '../../geo.ts';
import { inTurn } from '../../in-turn.ts';
import { PING_RULES } from '../pings.ts';
import type { VisibilityFacts } from '../visibility.ts';
import { isInvisible, takeBackgroundFixes, takeOpenFix } from './filter.ts';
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

interface Parts {
  storage: KeyValueStore;
  now: () => number;
  /** Rejects when the pings should be kept. `invisible`: the member went Invisible elsewhere. */
  upload: (pings: QueuedPing[]) => Promise<'done' | 'invisible'>;
  onChange?: (recording: Recording | null) => void;
}

const wantsBackground = (recording: Recording | null, now: number) =>
  recording !== null && recording.background && !isInvisible(recording, now);

/** A value cut short counts as missing, so the device asks for home again. */
function parse(stored: string | null) {
  try {
    return JSON.parse(stored ?? 'null') as Recording | null;
  } catch {
    return null;
  }
}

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
export function createRecorder({ storage, now, upload, onChange }: Parts) {
  const inStorage = inTurn();
  const onNetwork = inTurn();

  // Storage is read every time, because another browser tab may have added a zone.
  const replace = (next: (stored: Recording | null) => Recording | null) =>
    inStorage(async () => {
      const before = await storage.getItem(KEY);
      const recording = next(parse(before));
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

  return {
    /** Records for this member from now on. Nothing of another member's is kept. */
    follow: (memberId: string, visibility: VisibilityFacts) =>
      replace((stored) =>
        stored?.memberId === memberId
          ? { ...stored, visibility }
          : newRecording(memberId, visibility),
      ),

    forget: () => replace(() => null),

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
