import type { ComponentRef, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { withText } from '@/platform/typeface';
import { textStyles } from '../Text';
import { useTheme } from '../theme';
import { Field, useBoxStyles, type ValueProps } from './Field';

export interface InputProps extends ValueProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  tally?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Input({ label, hideLabel, hint, error, tally, onChange, ...input }: InputProps) {
  const { colors } = useTheme();
  const styles = useBoxStyles();
  return (
    <Field {...{ label, hideLabel, hint, error, tally }}>
      {(described) => (
        <TextInput
          aria-label={label}
          {...described}
          placeholderTextColor={colors.muted}
          cursorColor={colors.teal}
          onChangeText={onChange}
          {...input}
          style={[
            textStyles.body,
            styles.box,
            { color: colors.ink },
            input.multiline && { minHeight: withText(112), verticalAlign: 'top' },
            !!error && styles.invalid,
            input.style,
          ]}
        />
      )}
    </Field>
  );
}
