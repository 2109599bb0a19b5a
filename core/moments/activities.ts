import type { Language } from '../languages.ts';

// prettier-ignore
export const ACTIVITIES = [
  'coffee', 'lunch', 'brunch', 'drinks', 'happy_hour', 'walk', 'sport', 'culture', 'dinner', 'games', 'coworking',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** Here and not in the app's translations, because pushes and the share page use them too. */
export const ACTIVITY_NAMES: Record<Language, Record<Activity, string>> = {
  en: {
    coffee: 'Coffee',
    lunch: 'Lunch',
    brunch: 'Brunch',
    drinks: 'Drinks',
    happy_hour: 'Happy Hour',
    walk: 'Walk',
    sport: 'Sport',
    culture: 'Culture',
    dinner: 'Dinner',
    games: 'Games',
    coworking: 'Coworking',
  },
  fr: {
    coffee: 'Café',
    lunch: 'Déjeuner',
    brunch: 'Brunch',
    drinks: 'Un verre',
    happy_hour: 'Apéro',
    walk: 'Balade',
    sport: 'Sport',
    culture: 'Culture',
    dinner: 'Dîner',
    games: 'Jeux',
    coworking: 'Coworking',
  },
};
