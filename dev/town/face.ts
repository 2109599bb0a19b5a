import { sentOnceBy } from '#server/features/places/cities/one-off-process.ts';
import type { Character } from './cast.ts';

const faces = sentOnceBy<Map<string, Uint8Array>>(`${import.meta.dirname}/draw-faces.ts`);

/** A PNG portrait. */
export const faceOf = async ([name]: Character) => new Uint8Array((await faces()).get(name)!);
