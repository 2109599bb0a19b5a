import { offset } from '../geo.ts';
import { MINUTE } from '../time.ts';
import { findMeetup } from './meetups.ts';

const CAFE = { lat: 48.8566, lng: 2.3522 };

/** Metres north of the café, by minute. */
const track = (positions) =>
  Object.entries(positions).map(([minute, northM]) => ({
    ...offset(CAFE, northM, 0),
    recordedAt: Number(minute) * MINUTE,
    nearHome: false,
  }));

const SEATED = { 0: 0, 5: 0, 10: 0, 15: 0, 20: 0 };

test.each([
  ['sit 30 m apart for 20 minutes', SEATED, { 0: 30, 10: 30, 20: 30 }],
  ['sit together, though one fix strays 90 m', SEATED, { 0: 5, 5: 5, 10: 90, 15: 5, 20: 5 }],
  ['walk side by side', { 0: 0, 10: 800, 20: 1600 }, { 0: 5, 10: 805, 20: 1605 }],
])('it is a meetup when two members %s', (_when, a, b) => {
  expect(findMeetup(track(a), track(b))).toMatchObject({ recordedAt: 20 * MINUTE });
});

test.each([
  ['sit together for 19 minutes', SEATED, { 1: 0, 10: 0, 20: 0 }],
  ['sit 60 m apart', SEATED, { 0: 60, 10: 60, 20: 60 }],
  ['meet as one passes the other’s table', SEATED, { 10: 0 }],
  ['part and meet again', SEATED, { 0: 0, 10: 700, 20: 0 }],
  ['are seen together twice, an hour apart', { 0: 0, 60: 0 }, { 0: 0, 60: 0 }],
  [
    'take the same path 9 minutes apart',
    { 0: 0, 9: 700, 18: 1400, 27: 2100 },
    { 9: 0, 18: 700, 27: 1400, 36: 2100 },
  ],
])('it is no meetup when two members %s', (_when, a, b) => {
  expect(findMeetup(track(a), track(b))).toBeUndefined();
});
