import { MINUTE, toInstant } from '../../time.ts';
import { PING_RULES } from '../pings.ts';
import { currentVisibility } from '../visibility.ts';
import { isDuring, noteNight } from './nights.ts';
import type { Recording } from './state.ts';
import { averageByMinute, BEAT_MS, hasMoved, type Fix } from './thinning.ts';
import { isNearHome, isPrivate, withZone, zoneAround } from './zones.ts';

export type Withheld = 'invisible' | 'homeNotAsked' | 'inaccurate' | 'privateZone';

export const isInvisible = ({ visibility }: Recording, now: number) =>
  currentVisibility(visibility, now) === 'invisible';

const isAccurate = (fix: Fix) => fix.accuracy <= PING_RULES.worstAccuracyM;

/** Why a fix may not leave the phone, if it may not. */
export function whyWithheld(recording: Recording, fix: Fix): Withheld | null {
  if (isInvisible(recording, fix.at)) return 'invisible';
  if (!recording.homeAsked) return 'homeNotAsked';
  if (!isAccurate(fix)) return 'inaccurate';
  return isPrivate(recording.zones, fix, fix.accuracy) ? 'privateZone' : null;
}

/** To about a metre. */
const rounded = (degrees: number) => Number(degrees.toFixed(5));

function enqueue({ trail, zones }: Recording, { lat, lng, at, accuracy }: Fix) {
  if (trail.lastPing && Math.abs(at - trail.lastPing.at) < PING_RULES.spacingMs) return;
  trail.lastPing = { lat, lng, at, accuracy };
  trail.queue.push({
    lat: rounded(lat),
    lng: rounded(lng),
    recordedAt: toInstant(at).replace('.000', ''),
    ...(isNearHome(zones, { lat, lng }) && { nearHome: true }),
  });
}

function beat(recording: Recording, fix: Fix) {
  enqueue(recording, fix);
  recording.trail.beatAt = fix.at;
  recording.trail.uploadDue = true;
}

/** An open app's fix goes out at once, by day or night. */
export function takeOpenFix(recording: Recording, fix: Fix) {
  if (!whyWithheld(recording, fix)) beat(recording, fix);
}

function takeMinute(recording: Recording, minute: Fix) {
  const { trail, nightPause } = recording;
  if (whyWithheld(recording, minute)) {
    // The way here goes out now: no beat will come while the phone stays.
    trail.uploadDue = true;
  } else if (noteNight(recording.nights, minute)) {
    recording.zones = withZone(recording.zones, zoneAround(minute, 'nights'));
  } else if (nightPause && isDuring(nightPause, minute.at)) trail.uploadDue = true;
  else if (Math.abs(minute.at - trail.beatAt) >= BEAT_MS) beat(recording, minute);
  else if (!trail.lastPing || hasMoved(trail.lastPing, minute)) enqueue(recording, minute);
}

/** Background fixes make at most a ping a minute, and an upload on each beat. */
export function takeBackgroundFixes(recording: Recording, fixes: Fix[]) {
  const { ended, open } = averageByMinute(recording.trail.minute, fixes.filter(isAccurate));
  recording.trail.minute = open;
  // Where fixes come minutes apart, waiting for the next to end this minute would let a dot lapse.
  if (open && open.at - (ended.at(-1) ?? open).at > MINUTE) ended.push(open);
  for (const minute of ended) takeMinute(recording, minute);
}
