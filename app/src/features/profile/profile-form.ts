import { array, boolean, mixed, object, string, type Schema } from 'yup';
import { byField, EMPTY_ABOUT, type About, type Field } from '#core/profile/about.ts';
import { birthDateProblem } from '#core/profile/age.ts';
import type { HomeCity, Me } from '#core/profile/contract.ts';
import { showsSomething } from '#core/text.ts';
import { services } from '@/data/services';
import { textRule } from '@/ui/text-rule';

function ruleOf(field: Field): Schema {
  switch (field.kind) {
    case 'name':
      return textRule(field.most).test('shown', 'required', showsSomething);
    case 'text':
      return textRule(field.most);
    case 'flag':
      return boolean().defined();
    case 'choices':
      return array(string().oneOf(field.of).defined()).max(field.most, 'too_many').defined();
  }
}

const rules = byField(ruleOf) as { [Name in keyof About]: Schema<About[Name]> };

/** What a newcomer must give before anything else. */
export const identitySchema = object({
  firstName: rules.firstName,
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

export const profileSchema = object({ ...rules, homeCity: mixed<HomeCity>().nullable().defined() });

export type ProfileValues = About & Pick<Me, 'homeCity'>;

/** An account from an earlier release, stored or served, may lack a field. */
export const profileValues = (me: Me): ProfileValues =>
  profileSchema.cast({ ...EMPTY_ABOUT, ...me }, { stripUnknown: true });
