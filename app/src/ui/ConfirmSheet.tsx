import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { dismissQuestion, useQuestion } from './confirm';
import { SheetFrame } from './SheetFrame';

export function ConfirmSheet() {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  if (!asked) return null;
  return (
    <SheetFrame
      title={asked.title}
      message={asked.message}
      onClose={dismissQuestion}
      footer={
        <>
          <Button
            kind={asked.destructive ? 'danger' : 'primary'}
            label={asked.confirmLabel}
            onPress={() => asked.answer(true)}
          />
          <Button
            kind="quiet"
            label={asked.cancelLabel ?? t('common.cancel')}
            onPress={dismissQuestion}
          />
        </>
      }
    />
  );
}
