import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { act } from '@/data/act';
import { useMe } from '@/data/me';
import { LegalLinks } from '@/features/settings/LegalLinks';
import { Button } from '@/ui/Button';
import { DateTimeField, SwitchField } from '@/ui/form';
import { Intro } from '@/ui/Intro';
import { Stack } from '@/ui/Stack';
import { useDraftForm } from '@/ui/use-draft-form';
import { useSubmit } from '@/ui/use-submit';
import { FirstNameField } from './FirstNameField';
import { FixedBirthDate } from './FixedBirthDate';
import { identitySchema } from './profile-form';
import { StepScreen } from './StepScreen';

type Identity = InferType<typeof identitySchema>;

export function NameStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const { form, discard } = useDraftForm<Identity>('identity-draft', {
    resolver: yupResolver(identitySchema),
    defaultValues: {
      firstName: me.firstName,
      birthDate: me.birthDate ?? '',
      acceptTerms: me.termsAcceptedAt !== null,
    },
  });
  const { control } = form;
  const { submit, busy } = useSubmit(form, async (identity) => {
    await act('PUT /me/profile', { body: { ...identity, acceptTerms: true } });
    discard();
    onDone();
  });

  return (
    <StepScreen
      step="name"
      footer={<Button label={t('common.continue')} busy={busy} onPress={submit} />}
    >
      <Intro title={t('profile.onboarding.name.title')} text={t('profile.onboarding.name.text')} />
      <FirstNameField control={control} />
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
