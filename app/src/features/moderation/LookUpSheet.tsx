import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { act } from '@/data/act';
import { readKept, useDraft } from '@/data/kept';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form';
import { Sheet } from '@/ui/Sheet';
import { useSubmit } from '@/ui/use-submit';

const DRAFT = 'look-up';
const BLANK = { who: '', note: '' };

export function LookUpSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: readKept<typeof BLANK>(DRAFT) ?? BLANK });
  const draft = useDraft(DRAFT, form);
  const { submit, busy } = useSubmit(form, async (body) => {
    const { id } = await act('POST /moderation/reports', { body });
    draft.discard();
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
