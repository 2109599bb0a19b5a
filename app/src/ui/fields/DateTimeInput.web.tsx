import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/i18n/errors';
import { fullDate } from '@/i18n/times';
import { readDate, readTime } from '@/i18n/times-typed';
import type { DateTimeInputProps } from './DateTimeInput';
import { Input } from './Input';

const READERS = { date: readDate, time: readTime };

/** Typed, because a browser's own picker follows the browser's language and not the app's. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, distant, value, onChange, label, hint, error } = props;
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const [last, setLast] = useState<{ text: string; value: string; problem?: string }>();
  // A value that the form sets replaces what was typed.
  const typed = last?.value === value ? last : undefined;
  const written = mode === 'date' && value ? fullDate(value) : value;
  const problem = typed?.problem && (error || !typing) ? errorText(typed.problem) : error;

  function type(text: string) {
    const reading = text.trim() ? READERS[mode](text) : { value: '' };
    setTyping(true);
    setLast({ text, ...reading });
    onChange(reading.value);
  }

  /** Spells out what was understood, so that a swapped day and month is seen. */
  function finish() {
    setTyping(false);
    if (value) setLast(undefined);
  }

  return (
    <Input
      label={label}
      hint={hint}
      error={problem}
      value={typed?.text ?? written}
      placeholder={t(`common.typed.${mode}`)}
      inputMode="decimal"
      // React Native's types lack the browser's word for a birth date.
      autoComplete={distant ? ('bday' as 'off') : 'off'}
      selectTextOnFocus={mode === 'time'}
      onChange={type}
      onBlur={finish}
    />
  );
}
