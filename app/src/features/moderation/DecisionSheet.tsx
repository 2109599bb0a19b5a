import { useTranslation } from 'react-i18next';
import type { ModeratorAction } from '#core/moderation/reports.ts';
import { act } from '@/data/act';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form';
import { Sheet } from '@/ui/Sheet';
import { toast } from '@/ui/toast';
import { useDraftForm } from '@/ui/use-draft-form';
import { useSubmit } from '@/ui/use-submit';

export interface Decision {
  action: ModeratorAction;
  photoId?: string;
}

interface Props extends Decision {
  reportId: string;
  /** The reported member's. */
  name?: string | null;
  onClose: () => void;
}

const isSanction = (action: ModeratorAction) => action !== 'dismiss' && action !== 'reinstate';

export function DecisionSheet({ reportId: id, action, photoId, name, onClose }: Props) {
  const { t } = useTranslation();
  const { form, discard } = useDraftForm(`decision:${id}:${action}`, {
    defaultValues: { reason: '' },
  });
  const { submit, busy } = useSubmit(form, async ({ reason }) => {
    await act('POST /moderation/reports/:id/actions', {
      params: { id },
      body: { action, photoId, reason },
    });
    discard();
    onClose();
    toast(t(`moderation.actions.${action}.done`));
  });
  const label = t(`moderation.actions.${action}.label`);

  return (
    <Sheet
      title={[label, name].filter(Boolean).join(' · ')}
      message={t(`moderation.actions.${action}.what`)}
      onClose={onClose}
      footer={
        <Button
          kind={isSanction(action) ? 'danger' : 'primary'}
          label={label}
          onPress={submit}
          busy={busy}
        />
      }
    >
      <TextField
        control={form.control}
        name="reason"
        label={
          action === 'dismiss' ? t('moderation.console.logNote') : t('moderation.console.reason')
        }
        hint={isSanction(action) ? t('moderation.console.reasonHint') : undefined}
        multiline
      />
    </Sheet>
  );
}
