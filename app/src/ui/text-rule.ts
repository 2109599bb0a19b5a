import { string } from 'yup';
import { fitsLength } from '#core/text.ts';

/** For a form, what `text` is for the contract. */
export const textRule = (most: number) =>
  string()
    .trim()
    .defined()
    .test('length', 'too_long', (value) => fitsLength(value, most));
