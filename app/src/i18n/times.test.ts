import { HOUR, MINUTE } from '#core/time.ts';
import { i18n } from './i18n';
import { clockTime, dayName, dayOf, dayTitle, duration, when } from './times';

const PARIS = 'Europe/Paris';
const now = Date.parse('2027-03-27T11:00:00Z');
const plain = (text) => text.replace(/\s/g, ' ');

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [now + 20 * MINUTE, 'in 20 min', 'dans 20 min'],
  [now - 5 * MINUTE, '5 min ago', 'il y a 5 min'],
  [now, 'now', 'maintenant'],
  [now + 2 * HOUR, 'today 14:00', 'aujourd’hui à 14:00'],
  // The clocks go forward in between.
  ['2027-03-28T17:00:00Z', 'tomorrow 19:00', 'demain à 19:00'],
  ['2027-03-30T22:05:00Z', 'Wed 31 Mar 00:05', 'mer. 31 mars à 00:05'],
])('%s reads "%s" and "%s"', async (at, english, french) => {
  expect(plain(when(at, now, PARIS))).toBe(english);
  await i18n.changeLanguage('fr');
  expect(plain(when(at, now, PARIS))).toBe(french);
});

test('a day is that of the zone asked for', () => {
  expect(dayOf('2027-03-27T23:30:00Z', PARIS)).toBe('2027-03-28');
  expect(dayOf('2027-03-27T23:30:00Z', 'America/New_York')).toBe('2027-03-27');
});

test('a day in another year says which', () => {
  expect(dayName('2026-12-24', now, PARIS)).toBe('24 December 2026');
});

test("a day's heading names that day west of Greenwich too", () => {
  expect(dayTitle('2027-03-27', now, 'America/New_York')).toBe('Today');
  expect(dayTitle('2027-03-20', now, 'America/New_York')).toBe('Saturday 20 March');
});

test('French says "1er" for the first of the month only', async () => {
  expect(dayTitle('2027-04-01', now, PARIS)).toBe('Thursday 1 April');
  await i18n.changeLanguage('fr');
  expect(dayTitle('2027-04-01', now, PARIS)).toBe('Jeudi 1er avril');
  expect(dayTitle('2027-04-21', now, PARIS)).toBe('Mercredi 21 avril');
});

test("a zone that the engine refuses falls back to the device's", () => {
  expect(clockTime(now, 'Mars/Olympus')).toBe(clockTime(now));
});

test('lengths of time read as people say them', () => {
  const lengths = [24_500, 45 * MINUTE, 2 * HOUR, 65 * MINUTE].map(duration).map(plain);
  expect(lengths).toEqual(['25 s', '45 min', '2 h', '1 h 05']);
});

test('zero is singular in French and plural in English', async () => {
  expect(i18n.t('crossings.count', { count: 0 })).toBe('0 crossings');
  await i18n.changeLanguage('fr');
  expect(i18n.t('crossings.count', { count: 0 })).toBe('0 croisement');
});
