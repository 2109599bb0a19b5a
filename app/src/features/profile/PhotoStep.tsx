import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/data/me';
import { PhotoEditor } from '@/features/photos/PhotoEditor';
import { Button } from '@/ui/Button';
import { Intro } from '@/ui/Intro';
import { RevealPreview } from './RevealPreview';
import { StepScreen } from './StepScreen';

export function PhotoStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const hasPhoto = useMe().photos.length > 0;
  const [tried, setTried] = useState(false);
  const proceed = () => (hasPhoto ? onDone() : setTried(true));
  return (
    <StepScreen step="photo" footer={<Button label={t('common.continue')} onPress={proceed} />}>
      <Intro
        title={t('profile.onboarding.photo.title')}
        text={t('profile.onboarding.photo.text')}
      />
      <PhotoEditor error={tried && !hasPhoto ? t('profile.onboarding.photo.missing') : undefined} />
      {hasPhoto && <RevealPreview />}
    </StepScreen>
  );
}
