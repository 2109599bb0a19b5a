import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#core/limits.ts';
import { PhotoEditor } from '@/features/photos/PhotoEditor';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form';
import { goBack } from '@/ui/go-back';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';
import { AboutFields } from './AboutFields';
import { FixedBirthDate } from './FixedBirthDate';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { control, submit, busy, revert, hasDraft } = useProfileForm(() => {
    toast(t('profile.saved'));
    goBack('/settings');
  });
  const [resumed, setResumed] = useState(hasDraft);

  function discard() {
    revert();
    setResumed(false);
  }

  return (
    <Screen
      title={t('profile.edit')}
      back="/settings"
      footer={<Button label={t('common.save')} busy={busy} onPress={submit} />}
    >
      {resumed && (
        <Banner
          tone="marigold"
          text={t('profile.unsaved')}
          action={{ label: t('profile.discard'), onPress: discard }}
        />
      )}
      <PhotoEditor />
      <TextField
        control={control}
        name="firstName"
        label={t('profile.fields.firstName')}
        limit={LIMITS.text.firstName}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <AboutFields control={control} />
      <FixedBirthDate />
    </Screen>
  );
}
