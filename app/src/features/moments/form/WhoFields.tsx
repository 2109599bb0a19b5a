import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACCEPTANCES, AUDIENCES, SPOTS } from '#core/moments/capacity.ts';
import type { Moment } from '#core/moments/contract.ts';
import { Field } from '@/ui/fields/Field';
import { SegmentedField, StepperField, useField } from '@/ui/form';
import { SeatDots } from '@/ui/SeatDots';
import { Stack } from '@/ui/Stack';
import { LanguageChip } from '../LanguageChip';
import type { MomentValues } from './values';

export function WhoFields({
  control,
  edited,
}: {
  control: Control<MomentValues>;
  edited?: Moment;
}) {
  const { t } = useTranslation();
  const [spots, audience, acceptance, language] = useWatch({
    control,
    name: ['spots', 'audience', 'acceptance', 'language'],
  });
  const setLanguage = useField({ control, name: 'language' }).onChange;
  const taken = edited ? edited.spots - edited.spotsLeft : 1;
  return (
    <>
      <StepperField
        control={control}
        name="spots"
        label={t('moments.form.spots')}
        hint={t('moments.form.spotsHint', { count: spots - 1 })}
        min={Math.max(SPOTS.min, taken)}
        max={SPOTS.max}
      >
        <SeatDots spots={spots} taken={taken} large />
      </StepperField>
      {!edited?.meetNow && (
        <SegmentedField
          control={control}
          name="audience"
          label={t('moments.form.audience')}
          hint={t(`moments.form.hints.${audience}`)}
          options={AUDIENCES.map((value) => ({ value, label: t(`moments.audiences.${value}`) }))}
        />
      )}
      {audience === 'public' && (
        <SegmentedField
          control={control}
          name="acceptance"
          label={t('moments.form.acceptance')}
          hint={t(`moments.form.hints.${acceptance}`)}
          options={ACCEPTANCES.map((value) => ({
            value,
            label: t(`moments.acceptances.${value}`),
          }))}
        />
      )}
      <Field label={t('moments.form.language')}>
        <Stack row>
          <LanguageChip
            value={language ?? undefined}
            onChange={(next) => setLanguage(next ?? null)}
          />
        </Stack>
      </Field>
    </>
  );
}
