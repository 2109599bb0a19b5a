import { NEWCOMERS } from './cast.ts';
import { nth } from './choices.ts';
import { faceOf } from './face.ts';
import { profileOf } from './personas.ts';

/** A profile and a PNG portrait for a member whom the visitor plays in another tab. */
export async function newcomer(index: number) {
  const character = nth(NEWCOMERS, index);
  return { profile: profileOf(character, index + 7, 'en'), photo: await faceOf(character) };
}
