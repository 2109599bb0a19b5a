import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QUOTED_MESSAGES, REPORT_REASONS, type ReportReason } from '#core/moderation/reports.ts';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChoiceField, TextField } from '@/ui/form';
import { Sheet } from '@/ui/Sheet';
import { useDraftForm } from '@/ui/use-draft-form';
import { useSubmit } from '@/ui/use-submit';
import { report, type Reportable } from './subject';

interface Props {
  subject: Reportable;
  onSent: () => void;
  onClose: () => void;
}

interface Values {
  reason: ReportReason | null;
  note: string;
}

export function ReportSheet({ subject, onSent, onClose }: Props) {
  const { t } = useTranslation();
  const about = subject.kind === 'message' || subject.kind === 'moment' ? subject.kind : 'person';
  const { form, discard } = useDraftForm<Values>(`report:${subject.id}`, {
    defaultValues: { reason: null, note: '' },
  });
  const { control } = form;
  const chosen = useWatch({ control, name: 'reason' });
  const { submit, busy } = useSubmit(form, async ({ reason, note }) => {
    if (!reason) return form.setError('reason', { message: 'choose_reason' });
    await report(subject, { reason, note });
    discard();
    onSent();
  });

  return (
    <Sheet
      title={t(`moderation.report.title.${about}`, {
        name: subject.name ?? t('moderation.thisMember'),
      })}
      message={t(`moderation.report.how.${about}`, { quoted: QUOTED_MESSAGES })}
      onClose={onClose}
      footer={<Button label={t('moderation.report.send')} onPress={submit} busy={busy} />}
    >
      <ChoiceField
        control={control}
        name="reason"
        label={t('moderation.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      {chosen === 'unsafe' && <Banner tone="danger" text={t('moderation.report.emergency')} />}
      <TextField control={control} name="note" label={t('moderation.report.note')} multiline />
    </Sheet>
  );
}
