import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { LIMITS } from '#core/limits.ts';
import { act } from '@/data/act';
import { readKept, useDraft } from '@/data/kept';
import { useMe } from '@/data/me';
import { LegalLinks } from '@/features/settings/LegalLinks';
import { Button } from '@/ui/Button';
import { DateTimeField, SwitchField, TextField } from '@/ui/form';
import { Intro } from '@/ui/Intro';
import { Stack } from '@/ui/Stack';
import { useSubmit } from '@/ui/use-submit';
import { FixedBirthDate } from './FixedBirthDate';
import { identitySchema } from './profile-form';
import { StepScreen } from './StepScreen';

type Identity = InferType<typeof identitySchema>;

const DRAFT = 'identity-draft';

export function NameStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const form = useForm<Identity>({
    resolver: yupResolver(identitySchema),
    defaultValues: readKept<Identity>(DRAFT) ?? {
      firstName: me.firstName,
      birthDate: me.birthDate ?? '',
      acceptTerms: me.termsAcceptedAt !== null,
    },
  });
  const { control } = form;
  const draft = useDraft(DRAFT, form);
  const { submit, busy } = useSubmit(form, async (identity) => {
    await act('PUT /me/profile', { body: { ...identity, acceptTerms: true } });
    draft.discard();
    onDone();
  });

  return (
    <StepScreen
      step="name"
      footer={<Button label={t('common.continue')} busy={busy} onPress={submit} />}
    >
      <Intro title={t('profile.onboarding.name.title')} text={t('profile.onboarding.name.text')} />
      <TextField
        control={control}
        name="firstName"
        label={t('profile.fields.firstName')}
        limit={LIMITS.text.firstName}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      {me.onboarded ? (
        <FixedBirthDate />
      ) : (
        <DateTimeField
          control={control}
          name="birthDate"
          mode="date"
          distant
          label={t('profile.fields.birthDate')}
          hint={t('profile.fields.birthDateHint')}
        />
      )}
      <Stack gap="none">
        <SwitchField
          checkbox
          control={control}
          name="acceptTerms"
          label={t('profile.fields.acceptTerms')}
        />
        <LegalLinks pages={['terms', 'privacy']} />
      </Stack>
    </StepScreen>
  );
}
