import { useId, type CSSProperties } from 'react';
import { font } from '@/platform/typeface';
import { useTheme } from '../theme';
import { radius, size, space } from '../tokens';
import type { DateTimeInputProps } from './DateTimeInput';
import { Field } from './Field';

export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, min, max, distant, value, onChange, ...field } = props;
  const { colors } = useTheme();
  const noteId = useId();
  return (
    <Field {...field} noteId={noteId}>
      <input
        type={mode}
        value={value}
        min={min}
        // Without a last date, the year takes six digits.
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        autoComplete={distant ? 'bday' : 'off'}
        aria-label={field.label}
        aria-invalid={!!field.error}
        aria-describedby={field.error || field.hint ? noteId : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...(font(400, 16, 23) as CSSProperties),
          appearance: 'none',
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.control,
          padding: `${space.md}px ${space.md}px ${space.md}px ${space.lg}px`,
          border: `1px solid ${field.error ? colors.danger : colors.outline}`,
          borderRadius: radius.control,
          background: colors.card,
          color: value ? colors.ink : colors.muted,
        }}
      />
    </Field>
  );
}
