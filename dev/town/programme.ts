import type { Activity } from '#core/moments/activities.ts';
import type { MomentDraft } from '#core/moments/contract.ts';
import type { PlaceCategory } from '#core/places/categories.ts';
import type { Line } from './lines.ts';

/** A Moment that a resident hosts again each time it ends. People are places in the cast. */
export interface Fixture extends Partial<Pick<MomentDraft, 'acceptance' | 'language'>> {
  activity: Activity;
  title: Line;
  description: Line;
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
    title: { en: 'Coffee and a chat', fr: 'Un café pour papoter' },
    description: { en: 'Look for the yellow scarf, at the big table by the window.', fr: 'Cherchez l’écharpe jaune, à la grande table près de la fenêtre.' } },
  { activity: 'walk', venue: ['park', 0], starts: 80, spots: 8, host: 9, guests: [11, 12],
    title: { en: 'Once round the park, beagle included', fr: 'Un tour du parc, beagle compris' },
    description: { en: 'We meet at the main gate and go at the beagle’s pace.', fr: 'Rendez-vous à la grille principale. On avance au rythme du beagle.' } },
  { activity: 'games', venue: ['bar', 0], starts: '20:00', spots: 6, host: 5, guests: [27, 38], acceptance: 'manual',
    title: { en: 'Games night, beginners welcome', fr: 'Soirée jeux, débutants bienvenus' },
    description: { en: 'I bring the games and explain the rules. None takes over half an hour.', fr: 'J’apporte les jeux et j’explique les règles. Aucun ne dure plus d’une demi-heure.' } },
  { activity: 'dinner', venue: ['restaurant', 0], starts: '19:30', spots: 4, host: 23, guests: [43, ...FICKLE, 46],
    title: { en: 'Dumplings for four', fr: 'Raviolis pour quatre' },
    description: { en: 'The table is booked. We share everything and split the bill.', fr: 'La table est réservée. On partage les plats et l’addition.' } },
  { activity: 'sport', venue: ['park', 1], starts: '07:30', spots: 10, host: 34, guests: [29, 40, 51], twist: 'handover',
    title: { en: 'An easy 5 km, nobody left behind', fr: '5 km tranquilles, on s’attend' },
    description: { en: 'Slow enough to talk. We stop at the fountain halfway.', fr: 'Assez lentement pour discuter, avec une pause à la fontaine.' } },
  { activity: 'coworking', venue: ['cafe', 1], starts: '09:30', spots: 6, host: 18, guests: [33],
    title: { en: 'Laptops and good company', fr: 'Télétravail en bonne compagnie' },
    description: { en: 'Fifty quiet minutes, then ten to chat. There are sockets.', fr: 'Cinquante minutes de calme, puis dix pour bavarder. Il y a des prises.' } },
  { activity: 'happy_hour', venue: ['bar', 1], starts: '18:30', spots: 12, host: 24, guests: [13, 17, 31, 35, 52], language: 'en',
    title: { en: 'New in town? So are we', fr: 'Vous venez d’arriver ? Nous aussi' },
    description: { en: 'Most of us come alone. Say hello and we’ll find you a chair.', fr: 'Presque tout le monde vient seul. Dites bonjour, on vous trouvera une chaise.' } },
  { activity: 'lunch', venue: ['restaurant', 1], starts: '12:30', spots: 4, host: 7, guests: [49, 50], twist: 'removal',
    title: { en: 'Lunch away from the desk', fr: 'Déjeuner loin du bureau' },
    description: { en: 'The dish of the day, and back within the hour.', fr: 'Le plat du jour, et retour au bureau dans l’heure.' } },
  { activity: 'culture', venue: ['museum', 0], starts: '15:00', spots: 5, host: 57, guests: [32], acceptance: 'manual',
    title: { en: 'The photo exhibition, then tea', fr: 'L’expo photo, puis un thé' },
    description: { en: 'Get your own ticket. We meet in the hall.', fr: 'Chacun prend son billet. On se retrouve dans le hall.' } },
  { activity: 'drinks', venue: ['bar', 2], starts: '21:00', spots: 8, host: 14, guests: [25, 36], language: 'fr',
    title: { en: 'Practise your French over a glass', fr: 'Un verre pour pratiquer son français' },
    description: { en: 'All levels. We correct you only if you ask.', fr: 'Tous niveaux. On ne vous corrige que si vous le demandez.' } },
  { activity: 'brunch', venue: ['cafe', 2], starts: '11:00', spots: 6, host: 56, guests: [21, 54],
    title: { en: 'Pancakes and the papers', fr: 'Pancakes et journaux' },
    description: { en: 'Bring something to read, or just an appetite.', fr: 'Apportez de la lecture, ou simplement votre appétit.' } },
];

/** Who is free now, and for what. The last two meet each other. */
// prettier-ignore
export const FREE_RESIDENTS: [number, Activity][] = [
  [0, 'coffee'], [6, 'walk'], [10, 'drinks'], [15, 'sport'], [58, 'games'], [59, 'games'],
];

/** They ask to hear of Moments nearby and of free friends. */
export const ALERTED = [20, 26, 30];
