import { fieldRefusal } from '#core/contract/errors.ts';
import type { Language } from '#core/languages.ts';
import { freeTexts, readAbout } from '#core/profile/about.ts';
import { birthDateProblem } from '#core/profile/age.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { transact } from '#server/events/change.ts';
import { assertClean } from '#server/features/moderation/word-filter.ts';
import { outdateMomentsOf } from '#server/features/moments/versions.ts';
import type { Body } from '#server/http/handler.ts';
import { lockMember, profileChanged } from './members.ts';

export async function saveProfile(ctx: Context, viewer: Viewer, profile: Body<'PUT /me/profile'>) {
  const { birthDate: givenBirthDate, homeCity, acceptTerms, ...about } = profile;
  assertClean({ firstName: about.firstName, ...freeTexts(about) });
  await transact(ctx, async (change) => {
    const member = await lockMember(change, viewer.key);
    const birthDate = givenBirthDate ?? member.birthDate;
    if (birthDate === null) throw fieldRefusal('birthDate', 'required');
    if (birthDate !== member.birthDate) {
      const problem = birthDateProblem(birthDate, change.now);
      if (problem) throw fieldRefusal('birthDate', problem);
      if (member.onboardedAt !== null) throw fieldRefusal('birthDate', 'birth_date_fixed');
    }
    await change.sql
      .updateTable('members')
      .set({
        about: JSON.stringify({ ...readAbout(member.about), ...about }),
        birthDate,
        homeCity: homeCity === undefined ? member.homeCity : JSON.stringify(homeCity),
        termsAcceptedAt: member.termsAcceptedAt ?? (acceptTerms ? change.now : null),
      })
      .where('key', '=', viewer.key)
      .execute();
    const renamed = about.firstName !== readAbout(member.about).firstName;
    if (renamed) await outdateMomentsOf(change, viewer.key);
    await profileChanged(change, viewer.key);
  });
}

export const setLanguage = (ctx: Context, viewer: Viewer, language: Language) =>
  transact(ctx, async ({ sql }) => {
    await sql.updateTable('members').set({ language }).where('key', '=', viewer.key).execute();
  });
