import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKept } from '@/data/kept';
import { SafetyAdvice } from '@/features/moderation/SafetyAdvice';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

/** Says what hosting or joining reveals, the first time. Draw `sheet`, and await `agreed()`. */
export function useFirstTime(role: 'host' | 'guest') {
  const { t } = useTranslation();
  const [told, setTold] = useKept(`told-as-${role}`, false);
  const [waiting, setWaiting] = useState<{ resolve: (agreed: boolean) => void }>();

  function answer(agreed: boolean) {
    setTold(agreed);
    setWaiting(undefined);
    waiting?.resolve(agreed);
  }

  return {
    agreed: async () => told || new Promise<boolean>((resolve) => setWaiting({ resolve })),
    sheet: (
      <Sheet
        open={!!waiting}
        title={t(`moments.firstTime.${role}.title`)}
        onClose={() => answer(false)}
        footer={<Button label={t('common.continue')} onPress={() => answer(true)} />}
      >
        <Banner
          icon={Eye}
          tone="marigold"
          title={t('moments.firstTime.reveals')}
          text={t(`moments.firstTime.${role}.text`)}
        />
        <SafetyAdvice />
      </Sheet>
    ),
  };
}
