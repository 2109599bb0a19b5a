import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { clockTime, dayOf, fullDate } from '@/i18n/times';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { Field, useBoxStyles, type ValueProps } from './Field';

/** The value is `YYYY-MM-DD` or `HH:mm`, in no time zone, and empty until one is chosen. */
export interface DateTimeInputProps extends ValueProps<string> {
  mode: 'date' | 'time';
  min?: string;
  max?: string;
  /** Starts from the year, as for a birth date. */
  distant?: boolean;
}

export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, min, max, distant, value, onChange, ...field } = props;
  const { t, i18n } = useTranslation();
  const styles = useBoxStyles();
  const [open, setOpen] = useState(false);
  // iOS draws the picker under the field; Android opens a dialog.
  const inline = Platform.OS === 'ios';

  const toDate = (text: string) =>
    new Date(mode === 'date' ? `${text}T12:00` : `2001-01-15T${text}`);
  const chosen = mode === 'date' && value ? fullDate(value) : value;
  const shown = chosen || t(`common.choose.${mode}`);
  return (
    <Field {...field}>
      <Touch
        aria-label={field.label}
        aria-valuetext={shown}
        aria-expanded={open}
        style={[styles.box, !!field.error && styles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
      >
        <Text color={chosen ? 'ink' : 'muted'}>{shown}</Text>
      </Touch>
      {open && (
        <DateTimePicker
          testID={`${mode}-picker`}
          mode={mode}
          display={inline || distant ? 'spinner' : 'default'}
          locale={i18n.language}
          is24Hour
          value={value ? toDate(value) : new Date()}
          minimumDate={min ? toDate(min) : undefined}
          maximumDate={max ? toDate(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(inline);
            onChange((mode === 'date' ? dayOf : clockTime)(date.getTime()));
          }}
        />
      )}
    </Field>
  );
}
