import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { useQuestion } from './confirm';
import { SheetFrame } from './SheetFrame';

export function ConfirmSheet() {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  if (!asked) return null;
  const decline = () => asked.answer(false);
  return (
    <SheetFrame
      title={asked.title}
      message={asked.message}
      onClose={decline}
      footer={
        <>
          <Button
            kind={asked.destructive ? 'danger' : 'primary'}
            label={asked.confirmLabel}
            onPress={() => asked.answer(true)}
          />
          <Button kind="quiet" label={asked.cancelLabel ?? t('common.cancel')} onPress={decline} />
        </>
      }
    />
  );
}
