import { SPOKEN_LANGUAGES } from '../languages.ts';
import { INTERESTS } from './interests.ts';

/** Others see a field from its `tier`. Text is counted in characters, and a name is never blank. */
export type Field = { tier: 3 | 5 } & (
  | { kind: 'name' | 'text'; most: number }
  | { kind: 'choices'; of: readonly string[]; most: number }
  | { kind: 'flag' }
);

/**
 * What a member says about themselves. The API's schema, the form's rules, the tiers, the word
 * filter and a report's evidence are all made from this table.
 */
export const ABOUT = {
  firstName: { tier: 3, kind: 'name', most: 40 },
  interests: { tier: 3, kind: 'choices', of: INTERESTS, most: 8 },
  languages: { tier: 3, kind: 'choices', of: SPOKEN_LANGUAGES, most: 6 },
  newInTown: { tier: 3, kind: 'flag' },
  bio: { tier: 5, kind: 'text', most: 300 },
} as const satisfies Record<string, Field>;

type FieldName = keyof typeof ABOUT;
export const FIELD_NAMES = Object.keys(ABOUT) as FieldName[];

type ValueOf<F> = F extends { of: readonly (infer Choice)[] }
  ? Choice[]
  : F extends { kind: 'flag' }
    ? boolean
    : string;
export type About = { [Name in FieldName]: ValueOf<(typeof ABOUT)[Name]> };

/** An object with something for each field, such as its schema. */
export const byField = <Made>(make: (field: Field) => Made) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, make(ABOUT[name])])) as Record<
    FieldName,
    Made
  >;

export const EMPTY_ABOUT = byField(
  ({ kind }) => ({ name: '', text: '', choices: [], flag: false })[kind],
) as About;

/** A field added later needs no migration: in a profile stored without it, it is empty. */
export const readAbout = (stored: string): About => ({
  ...EMPTY_ABOUT,
  ...(JSON.parse(stored) as Partial<About>),
});

type TextName = {
  [Name in FieldName]: (typeof ABOUT)[Name]['kind'] extends 'text' ? Name : never;
}[FieldName];

/** Keeps the fields in which a member writes what they like. */
export const freeTexts = <Fields extends Partial<Record<TextName, unknown>>>(fields: Fields) =>
  Object.fromEntries(
    FIELD_NAMES.filter((name): name is TextName => ABOUT[name].kind === 'text').map((name) => [
      name,
      fields[name],
    ]),
  ) as Pick<Fields, TextName>;
