import type { Activity } from '#core/moments/activities.ts';
import type { MomentDraft } from '#core/moments/contract.ts';
import type { PlaceCategory } from '#core/places/categories.ts';
import type { Line } from './lines.ts';

/** A Moment that a resident hosts again each time it ends. People are places in the cast. */
export interface Fixture extends Partial<Pick<MomentDraft, 'acceptance' | 'language'>> {
  activity: Activity;
  title: Line;
  venue: [PlaceCategory, number];
  /** A time of day, or minutes from now, so that something starts soon at any hour. */
  starts: string | number;
  spots: number;
  host: number;
  /** Those who find it full join the waitlist. */
  guests: number[];
  /** What the host does about the first guest. */
  twist?: 'handover' | 'removal';
}

/** They give their spots back when asked "Still coming?", so that a waitlist moves. */
export const FICKLE = [44, 45];

// prettier-ignore
export const PROGRAMME: Fixture[] = [
  { activity: 'coffee', venue: ['cafe', 0], starts: 25, spots: 5, host: 3, guests: [8],
    title: { en: 'Coffee and a chat', fr: 'Un café pour papoter' } },
  { activity: 'walk', venue: ['park', 0], starts: 80, spots: 8, host: 9, guests: [11, 12],
    title: { en: 'Once round the park, beagle included', fr: 'Un tour du parc, beagle compris' } },
  { activity: 'games', venue: ['bar', 0], starts: '20:00', spots: 6, host: 5, guests: [27, 38], acceptance: 'manual',
    title: { en: 'Games night, beginners welcome', fr: 'Soirée jeux, débutants bienvenus' } },
  { activity: 'dinner', venue: ['restaurant', 0], starts: '19:30', spots: 4, host: 23, guests: [43, ...FICKLE, 46],
    title: { en: 'Dumplings for four', fr: 'Raviolis pour quatre' } },
  { activity: 'sport', venue: ['park', 1], starts: '07:30', spots: 10, host: 34, guests: [29, 40, 51], twist: 'handover',
    title: { en: 'An easy 5 km, nobody left behind', fr: '5 km tranquilles, on s’attend' } },
  { activity: 'coworking', venue: ['cafe', 1], starts: '09:30', spots: 6, host: 18, guests: [33],
    title: { en: 'Laptops and good company', fr: 'Télétravail en bonne compagnie' } },
  { activity: 'happy_hour', venue: ['bar', 1], starts: '18:30', spots: 12, host: 24, guests: [13, 17, 31, 35, 52], language: 'en',
    title: { en: 'New in town? So are we', fr: 'Vous venez d’arriver ? Nous aussi' } },
  { activity: 'lunch', venue: ['restaurant', 1], starts: '12:30', spots: 4, host: 7, guests: [49, 50], twist: 'removal',
    title: { en: 'Lunch away from the desk', fr: 'Déjeuner loin du bureau' } },
  { activity: 'culture', venue: ['museum', 0], starts: '15:00', spots: 5, host: 57, guests: [32], acceptance: 'manual',
    title: { en: 'The photo exhibition, then tea', fr: 'L’expo photo, puis un thé' } },
  { activity: 'drinks', venue: ['bar', 2], starts: '21:00', spots: 8, host: 14, guests: [25, 36], language: 'fr',
    title: { en: 'Practise your French over a glass', fr: 'Un verre pour pratiquer son français' } },
  { activity: 'brunch', venue: ['cafe', 2], starts: '11:00', spots: 6, host: 56, guests: [21, 54],
    title: { en: 'Pancakes and the papers', fr: 'Pancakes et journaux' } },
];

/** Who is free now, and for what. The last two meet each other. */
// prettier-ignore
export const FREE_RESIDENTS: [number, Activity][] = [
  [0, 'coffee'], [6, 'walk'], [10, 'drinks'], [15, 'sport'], [58, 'games'], [59, 'games'],
];

/** They ask to hear of Moments nearby and of free friends. */
export const ALERTED = [20, 26, 30];
