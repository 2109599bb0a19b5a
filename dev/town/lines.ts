import type { Language } from '#core/languages.ts';
import { foldWords } from '#core/places/words.ts';
import { nth } from './choices.ts';

export type Line = Record<Language, string>;

// prettier-ignore
export const LINES = {
  unlocked: { en: 'Hello! I think we keep passing each other. Nice to put a name to the face.', fr: 'Bonjour ! Je crois qu’on n’arrête pas de se croiser. Ça fait plaisir de mettre un nom sur un visage.' },
  invited: { en: 'Good idea, count me in. See you there!', fr: 'Bonne idée, j’en suis. À tout à l’heure !' },
  welcome: { en: 'Welcome, NAME! Look for the yellow scarf.', fr: 'Bienvenue, NAME ! Cherchez l’écharpe jaune.' },
  share: { en: 'Glad you’re coming. Here is the link if you’d like to bring someone:', fr: 'Merci de venir. Voici le lien si vous voulez amener quelqu’un :' },
  whereabouts: { en: 'So that someone knows: I’ll be at PLACE from TIME.', fr: 'Pour que quelqu’un le sache : j’ai rendez-vous à TIME (PLACE).' },
  on_my_way: { en: 'On my way', fr: 'J’arrive' },
  running_late: { en: 'Running late', fr: 'J’ai du retard' },
} satisfies Record<string, Line>;

// prettier-ignore
const ANSWERS: [heard: RegExp, answer: Line][] = [
  [/\b(bot|robot|real|human|sim|simulated|vraie?|humain|simulee?)\b/, { en: 'I’m a simulated resident with a handful of lines. For a real conversation, open a new member from the demo bar.', fr: 'Je suis un profil simulé, avec une poignée de répliques. Pour une vraie conversation, ouvrez un nouveau membre depuis la barre de démo.' }],
  [/\b(late|retard)\b/, { en: 'No rush, we’ll keep you a seat.', fr: 'Pas de souci, on vous garde une place.' }],
  [/\b(on my way|j arrive|en route)\b/, { en: 'Great, see you in a minute.', fr: 'Parfait, à tout de suite.' }],
  [/\b(coffee|drinks?|lunch|walk|meet|cafe|verre|dejeuner|balade)\b/, { en: 'I’d like that. Create a Moment and invite me, and I’ll be there.', fr: 'Avec plaisir. Créez un Moment et invitez-moi, je serai là.' }],
  [/\b(thanks?|merci)\b/, { en: 'Any time!', fr: 'Avec plaisir !' }],
  [/\b(how are you|ca va|allez vous)\b/, { en: 'Very well, thanks. I’ve just found a sunny table. And you?', fr: 'Très bien, merci. Je viens de trouver une table au soleil. Et vous ?' }],
  [/\b(hi|hello|hey|bonjour|bonsoir|salut|coucou)\b/, { en: 'Hi! Have you lived round here long?', fr: 'Salut ! Vous habitez le quartier depuis longtemps ?' }],
];

// prettier-ignore
const SMALL_TALK: Line[] = [
  { en: 'Good to hear from you. I’m usually around in the late afternoon.', fr: 'Merci pour le message. Je suis souvent dans le coin en fin d’après-midi.' },
  { en: 'That would be easier to talk about over a coffee. This week?', fr: 'On en parlerait mieux autour d’un café. Cette semaine ?' },
  { en: 'Have you seen the games night on the map? It’s a friendly crowd.', fr: 'Vous avez vu la soirée jeux sur la carte ? L’ambiance est très sympa.' },
];

export function answerTo(message: string, alreadySaid: string[]): Line {
  const words = foldWords(message).join(' ');
  const fitting = ANSWERS.find(
    ([heard, line]) =>
      heard.test(words) && !Object.values(line).some((said) => alreadySaid.includes(said)),
  );
  return fitting?.[1] ?? nth(SMALL_TALK, message.length);
}
