import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { act } from '@/data/act';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form';
import { Sheet } from '@/ui/Sheet';
import { useDraftForm } from '@/ui/use-draft-form';
import { useSubmit } from '@/ui/use-submit';

export function LookUpSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { form, discard } = useDraftForm('look-up', { defaultValues: { who: '', note: '' } });
  const { submit, busy } = useSubmit(form, async (body) => {
    const { id } = await act('POST /moderation/reports', { body });
    discard();
    onClose();
    router.push(`/moderation/${id}`);
  });

  return (
    <Sheet
      title={t('moderation.lookUp.title')}
      message={t('moderation.lookUp.how')}
      onClose={onClose}
      footer={<Button label={t('moderation.lookUp.find')} onPress={submit} busy={busy} />}
    >
      <TextField
        control={form.control}
        name="who"
        label={t('moderation.lookUp.who')}
        hint={t('moderation.lookUp.whoHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField control={form.control} name="note" label={t('moderation.lookUp.why')} multiline />
    </Sheet>
  );
}
