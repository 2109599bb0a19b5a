import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { fieldRefusal } from '#core/contract/errors.ts';

/**
 * Model-written, and kept to words that have no innocent reading in English or French: the stock
 * English list refuses Dick, Fanny, Cumbria and "en retard". `|` marks a word's edge, and brackets
 * what may be missing. Moderators deal with the rest.
 */
// prettier-ignore
const WORDS = [
  'fuck', '|fck', '|cunt[s]|', '|bitch|', '|bitches|', '|asshole', '|arsehole', '|shit[s]|', '|shitty|',
  '|shithead', '|bullshit', '|dickhead', '|dick pic', '|cocksucker', '|wanker', '|slut[s]|', '|whore[s]|',
  '|blowjob', '|handjob', '|gangbang', '|porn[o]|', '|nudes|', '|onlyfans', '|nigger[s]|', '|nigga[s]|',
  '|faggot[s]|', '|tranny|', '|kikes|', '|retarded|', '|heil hitler',
  '|pute[s]|', '|putain[s]|', '|salope[s]|', '|salaud[s]|', '|connard[s]|', '|connasse[s]|', '|encule',
  '|merde|', '|te niquer|', '|nique ta mere|', '|ta gueule|', '|branleur', '|branlette', '|partouze', '|plan cul|',
  '|suce moi|', '|ma bite|', '|sale pede|', '|tarlouze', '|tafiole', '|gouine[s]|', '|bougnoul', '|youpin',
  '|sale negre|', '|sale juif|', '|sale arabe|',
];

const matcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(WORDS.map(parseRawPattern)),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    toAsciiLowerCaseTransformer(),
    collapseDuplicatesTransformer({
      customThresholds: new Map(['g', 'l', 'n', 's', 't'].map((letter) => [letter, 2])),
    }),
  ],
});

/** Accents, invisible characters, and a closing "!" that would be read as an i. */
const NOT_LETTERS = /[\p{M}\p{Cf}]|!(?!\p{L})/gu;

/** Refuses public text that holds a slur or an obscenity, and names the field. */
export function assertClean(fields: Record<string, string | undefined>) {
  for (const [field, text] of Object.entries(fields)) {
    const plain = text?.normalize('NFD').replace(NOT_LETTERS, '');
    if (plain && matcher.hasMatch(plain)) throw fieldRefusal(field, 'offensive');
  }
}
