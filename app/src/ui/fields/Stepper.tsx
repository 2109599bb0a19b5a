import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/platform/announce';
import { IconButton } from '../IconButton';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { size } from '../tokens';
import { Field, type ValueProps } from './Field';

export interface StepperProps extends ValueProps<number> {
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  /** A picture of the value, such as seat dots. */
  children?: ReactNode;
}

export function Stepper(props: StepperProps) {
  const { value, onChange, min, max, step = 1, format = String, children, ...field } = props;
  const { t } = useTranslation();

  function move(by: number) {
    const next = Math.max(min, Math.min(max, value + by));
    void onChange(next);
    announce(format(next));
  }

  return (
    <Field {...field}>
      {(described) => (
        <Stack {...described} row wrap role="group" aria-label={field.label}>
          <IconButton
            repeatable
            kind="secondary"
            icon={Minus}
            label={t('common.decrease', { label: field.label })}
            disabled={value <= min}
            onPress={() => move(-step)}
          />
          <Text variant="heading" center style={{ minWidth: size.target }}>
            {format(value)}
          </Text>
          <IconButton
            repeatable
            kind="secondary"
            icon={Plus}
            label={t('common.increase', { label: field.label })}
            disabled={value >= max}
            onPress={() => move(step)}
          />
          {children}
        </Stack>
      )}
    </Field>
  );
}
