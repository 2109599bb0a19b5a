import { MINUTE } from '#core/time.ts';
import { BLANK, defaultStart, draftOf, momentSchema } from './values';

const NOW = Date.parse('2027-03-22T09:00:00Z');
const place = { name: 'Corner Café', lat: 48.8566, lng: 2.3522, timeZone: 'Europe/Paris' };

const problemsWith = (changes) =>
  momentSchema(() => NOW)
    .validate({ ...BLANK, place, ...changes }, { abortEarly: false })
    .then(
      () => [],
      ({ errors }) => errors,
    );

test('a title is as long as people count it', async () => {
  expect(await problemsWith({ title: '🇫🇷'.repeat(60) })).toEqual([]);
  expect(await problemsWith({ title: '🇫🇷'.repeat(61) })).toEqual(['too_long']);
});

test("a start is past or not by the place's clock", async () => {
  const start = { day: '2027-03-22', time: '12:00' };
  expect(await problemsWith({ start })).toEqual([]);
  expect(await problemsWith({ start, place: { ...place, timeZone: 'Asia/Tokyo' } })).toEqual([
    'in_the_past',
  ]);
  expect(await problemsWith({ start: { ...start, day: '2027-04-05' } })).toEqual(['too_far_ahead']);
  expect(await problemsWith({ start: { ...start, time: '' } })).toEqual(['required']);
});

test('what the host left alone is sent as it was proposed, to the millisecond', () => {
  const draft = draftOf(
    { ...BLANK, place, title: '  ' },
    { title: 'Coffee', startsAt: NOW + 1234 },
  );
  expect(draft).toMatchObject({
    title: 'Coffee',
    startsAt: '2027-03-22T09:00:01.234Z',
    endsAt: '2027-03-22T11:00:01.234Z',
  });
});

test('the default start is a round half hour, at least 30 minutes away', () => {
  expect(defaultStart(NOW)).toBe(NOW + 30 * MINUTE);
  expect(defaultStart(NOW + MINUTE)).toBe(NOW + 60 * MINUTE);
});
