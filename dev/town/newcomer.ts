import type { Character } from './cast.ts';
import { nth } from './choices.ts';
import { drawFace } from './face.ts';
import { profileOf } from './personas.ts';

// prettier-ignore
const NEWCOMERS: Character[] = [
  ['Alex', 'medium3'], ['Billie', 'buns'], ['Charlie', 'short5'], ['Dominique', 'twists2'],
  ['Eden', 'longCurly'], ['Frankie', 'hatBeanie'], ['Gaby', 'bangs2'], ['Harper', 'afro'],
];

/** A profile and a PNG portrait for a member whom the visitor plays in another tab. */
export async function newcomer(index: number) {
  const character = nth(NEWCOMERS, index);
  return { profile: profileOf(character, index + 7, 'en'), photo: await drawFace(character) };
}
