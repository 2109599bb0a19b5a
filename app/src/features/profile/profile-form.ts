import { array, boolean, mixed, object, string } from 'yup';
import { SPOKEN_LANGUAGES } from '#core/languages.ts';
import { LIMITS } from '#core/limits.ts';
import { birthDateProblem } from '#core/profile/age.ts';
import type { About, HomeCity, Me } from '#core/profile/contract.ts';
import { INTERESTS } from '#core/profile/interests.ts';
import { fitsLength, showsSomething } from '#core/text.ts';
import { services } from '@/data/services';

const text = (most: number) =>
  string()
    .trim()
    .defined()
    .test('length', 'too_long', (value) => fitsLength(value, most));

const choices = <Name extends string>(names: readonly Name[], most: number) =>
  array(string().oneOf(names).defined()).max(most, 'too_many').defined();

const firstName = text(LIMITS.text.firstName).test('shown', 'required', showsSomething);

/** What a newcomer must give before anything else. */
export const identitySchema = object({
  firstName,
  birthDate: string()
    .required('required')
    .test('age', (value, { createError }) => {
      const problem = value && birthDateProblem(value, services.data.now());
      return !problem || createError({ message: problem });
    }),
  acceptTerms: boolean()
    .defined()
    .test('accepted', 'terms_not_accepted', (accepted) => accepted),
});

export const profileSchema = object({
  firstName,
  bio: text(LIMITS.text.bio),
  interests: choices(INTERESTS, LIMITS.interests),
  languages: choices(SPOKEN_LANGUAGES, LIMITS.spokenLanguages),
  newInTown: boolean().defined(),
  homeCity: mixed<HomeCity>().nullable().defined(),
});

export type ProfileValues = About & Pick<Me, 'homeCity'>;

export const profileValues = (me: Me): ProfileValues =>
  profileSchema.cast(me, { stripUnknown: true });
