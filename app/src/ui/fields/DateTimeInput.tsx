import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { clockTime, currentLocale, dayOf, fullDate } from '@/i18n/times';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { Field, useBoxStyles, type ValueProps } from './Field';

/** The value is `YYYY-MM-DD` or `HH:mm`, in no time zone, and empty until one is chosen. */
export interface DateTimeInputProps extends ValueProps<string> {
  mode: 'date' | 'time';
  /** Starts from the year, as for a birth date. */
  distant?: boolean;
}

export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, distant, value, onChange, ...field } = props;
  const { t } = useTranslation();
  const styles = useBoxStyles();
  // iOS draws the picker under the field. Android's dialog would start over at each new element.
  const inline = Platform.OS === 'ios';
  const [opened, setOpened] = useState<ReactElement>();

  const toDate = (text: string) =>
    new Date(mode === 'date' ? `${text}T12:00` : `2001-01-15T${text}`);
  const chosen = mode === 'date' && value ? fullDate(value) : value;
  const shown = chosen || t(`common.choose.${mode}`);
  const picker = () => (
    <DateTimePicker
      testID={`${mode}-picker`}
      mode={mode}
      display={inline || distant ? 'spinner' : 'default'}
      locale={currentLocale()}
      is24Hour
      value={value ? toDate(value) : new Date()}
      onDismiss={() => setOpened(undefined)}
      onValueChange={(_event, date) => {
        if (!inline) setOpened(undefined);
        onChange((mode === 'date' ? dayOf : clockTime)(date.getTime()));
      }}
    />
  );

  function choose() {
    Keyboard.dismiss();
    setOpened(opened ? undefined : picker());
  }

  return (
    <Field {...field}>
      <Touch
        aria-label={field.label}
        aria-valuetext={shown}
        style={[styles.box, !!field.error && styles.invalid]}
        onPress={choose}
      >
        <Text color={chosen ? 'ink' : 'muted'}>{shown}</Text>
      </Touch>
      {opened && (inline ? picker() : opened)}
    </Field>
  );
}
