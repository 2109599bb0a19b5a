import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { ReportSheet } from './ReportSheet';
import { blockBehind, type Subject } from './subject';

interface Props {
  subject: Subject;
  onClose: () => void;
  /** What was on screen is hidden now, so this usually leaves it. */
  onBlocked?: () => void;
  /** More rows for the menu, above Report and Block. */
  children?: ReactNode;
}

function Steps({ subject, onClose, onBlocked, children }: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'report' | 'reported' | 'block'>('menu');
  const name = subject.name ?? t('moderation.thisMember');

  async function showShared({ id, title }: { id: string; title: string }) {
    const look = await confirm({
      title: t('moderation.block.sharedTitle'),
      message: t('moderation.block.shared', { title }),
      confirmLabel: t('moderation.block.seeMoment'),
      cancelLabel: t('common.close'),
    });
    if (look) router.push(`/moments/${id}`);
  }

  async function block() {
    const [shared] = (await blockBehind(subject)).sharedMoments;
    onClose();
    onBlocked?.();
    toast(t('moderation.block.done', { name }));
    if (shared) void showShared(shared);
  }

  if (step === 'report') {
    return <ReportSheet subject={subject} onClose={onClose} onSent={() => setStep('reported')} />;
  }
  if (step === 'menu') {
    return (
      <Sheet
        title={t(`moderation.menu.${subject.kind === 'message' ? 'message' : 'other'}`)}
        onClose={onClose}
      >
        <Card flush>
          {children}
          <Row
            icon={Flag}
            title={t('moderation.report.action')}
            onPress={() => setStep('report')}
          />
          <Row
            icon={Ban}
            tone="danger"
            title={t('moderation.block.action')}
            onPress={() => setStep('block')}
          />
        </Card>
      </Sheet>
    );
  }
  const reported = step === 'reported';
  return (
    <Sheet
      key={step}
      title={reported ? t('moderation.report.sent') : t('moderation.block.title', { name })}
      message={reported ? t('moderation.report.thanks') : t('moderation.block.what')}
      onClose={onClose}
      footer={
        <>
          <Button kind="danger" label={t('moderation.block.action')} onPress={block} />
          <Button
            kind="quiet"
            label={reported ? t('moderation.report.done') : t('common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      {reported && (
        <Card>
          <Text variant="strong">{t('moderation.block.also', { name })}</Text>
          <Text variant="small" color="muted">
            {t('moderation.block.what')}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}

/** Block and report, the same from a profile, a chat, a message and a Moment. */
export function SafetySheet({ open = true, ...props }: Props & { open?: boolean }) {
  return open ? <Steps {...props} /> : null;
}
