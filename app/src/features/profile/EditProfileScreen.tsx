import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { PhotoEditor } from '@/features/photos/PhotoEditor';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/go-back';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';
import { AboutFields } from './AboutFields';
import { FirstNameField } from './FirstNameField';
import { FixedBirthDate } from './FixedBirthDate';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { control, submit, busy, restored, startOver } = useProfileForm(() => {
    toast(t('profile.saved'));
    goBack('/settings');
  });

  return (
    <Screen
      title={t('profile.edit')}
      back="/settings"
      actions={
        <IconButton icon={Eye} label={t('account.privacy.title')} href="/settings/privacy" />
      }
      footer={<Button label={t('common.save')} busy={busy} onPress={submit} />}
    >
      {restored && (
        <Banner
          tone="marigold"
          text={t('profile.unsaved')}
          action={{ label: t('profile.discard'), onPress: startOver }}
        />
      )}
      <PhotoEditor />
      <FirstNameField control={control} />
      <AboutFields control={control} />
      <FixedBirthDate />
    </Screen>
  );
}
