import type { Language, SpokenLanguage } from '#core/languages.ts';
import type { Interest } from '#core/profile/interests.ts';
import type { Character } from './cast.ts';
import { nth, spread } from './choices.ts';

// prettier-ignore
const PERSONAS: (Record<Language, string> & { interests: Interest[] })[] = [
  { interests: ['coffee', 'books', 'drawing', 'cinema'],
    en: 'Illustrator. I work from whichever café has the best light, and I always have a book to lend.',
    fr: 'Je dessine dans le café qui a la plus belle lumière, et j’ai toujours un livre à prêter.' },
  { interests: ['running', 'cooking', 'music'],
    en: 'Slow runner, fast cook. I make too much on Sundays and need help finishing it.',
    fr: 'Je cours lentement et je cuisine vite. Le dimanche j’en fais trop : il me faut des volontaires.' },
  { interests: ['museums', 'photography', 'travel', 'coffee'],
    en: 'I came for a job and know exactly two streets. Show me a third?',
    fr: 'Je suis ici pour le travail et je connais deux rues. Qui m’en montre une troisième ?' },
  { interests: ['football', 'food', 'languages'],
    en: 'Looking for a five-a-side team that values enthusiasm over talent.',
    fr: 'Je cherche une équipe de foot qui préfère l’enthousiasme au talent.' },
  { interests: ['crafts', 'gardening', 'yoga'],
    en: 'Forty plants, one balcony. Cuttings go free to good homes.',
    fr: 'Quarante plantes, un seul balcon. Je donne des boutures contre bons soins.' },
  { interests: ['board_games', 'chess', 'science', 'video_games'],
    en: 'I own more board games than chairs, and I explain the rules in under five minutes.',
    fr: 'J’ai plus de jeux que de chaises, et j’explique les règles en moins de cinq minutes.' },
  { interests: ['dancing', 'concerts', 'volunteering'],
    en: 'Nurse with odd hours. Free when everyone else is at work.',
    fr: 'Je travaille à l’hôpital en horaires décalés : je suis libre quand tout le monde est au bureau.' },
  { interests: ['climbing', 'cycling', 'technology', 'coffee'],
    en: 'I work from home and have started talking to the kettle. Lunch, anyone?',
    fr: 'En télétravail, je commence à parler à la bouilloire. On déjeune ?' },
  { interests: ['theatre', 'writing', 'wine'],
    en: 'Teacher by day, amateur theatre by night. I often have a spare ticket.',
    fr: 'Prof le jour, théâtre amateur le soir. J’ai souvent une place en trop.' },
  { interests: ['dogs', 'hiking', 'photography'],
    en: 'You have probably met my beagle. I am the one at the other end of the lead.',
    fr: 'Vous connaissez sûrement mon beagle. Je suis à l’autre bout de la laisse.' },
  { interests: ['swimming', 'parenting', 'cinema', 'food'],
    en: 'Two small children and one free evening a week. I intend to use it well.',
    fr: 'Deux enfants en bas âge et une soirée libre par semaine. Je compte bien en profiter.' },
];

const SIMULATED = { en: '(Simulated resident.)', fr: '(Profil simulé.)' };

export function profileOf([name, , speaks]: Character, index: number, language: Language) {
  const persona = nth(PERSONAS, index);
  const languages: SpokenLanguage[] = speaks ? [speaks, 'en', 'fr'] : ['fr', 'en'];
  return {
    firstName: name,
    birthDate: `${2002 - Math.floor(spread(index) ** 2 * 35)}-0${(index % 9) + 1}-15`,
    bio: persona[language],
    interests: persona.interests,
    languages,
    newInTown: index % 11 === 2 || index % 7 === 3,
    acceptTerms: true as const,
  };
}

/** The label is in the name too, since a bio shows only from five crossings. */
export function residentProfile(character: Character, index: number, language: Language) {
  const profile = profileOf(character, index, language);
  return {
    ...profile,
    firstName: `${profile.firstName} (sim)`,
    bio: `${profile.bio} ${SIMULATED[language]}`,
  };
}
