import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Glyph } from '../Icon';
import { Stack } from '../Stack';
import { useWide } from '../theme';
import { space } from '../tokens';
import { Chip } from './Chip';
import { Field, type FieldProps, type ValueProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface Look {
  tone?: 'teal' | 'marigold';
  /** On a phone, one line that scrolls sideways. */
  scroll?: boolean;
}

interface GroupProps extends FieldProps, Look {
  role: 'group' | 'radiogroup';
  tally?: string;
  children: ReactNode;
}

function Group({ role, scroll, children, ...field }: GroupProps) {
  const oneLine = !useWide() && scroll;
  const chips = (
    <Stack row wrap={!oneLine} gap="sm" role={role} aria-label={field.label}>
      {children}
    </Stack>
  );
  return (
    <Field {...field}>
      {oneLine ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={styles.line}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

export interface ChoiceProps<Value> extends ValueProps<Value>, Look {
  options: readonly Option<Value>[];
}

/** One of several. */
export function Choice<Value>({ options, value, onChange, tone, ...group }: ChoiceProps<Value>) {
  return (
    <Group {...group} role="radiogroup">
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role="radio"
          tone={tone}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Group>
  );
}

export interface ChipsProps<Value> extends ValueProps<Value[]>, Look {
  options: readonly Option<Value>[];
  most?: number;
  /** Shows this many options, and those already chosen, until more are asked for. */
  foldAfter?: number;
}

/** Any number of several, up to `most`. */
export function Chips<Value>(props: ChipsProps<Value>) {
  const { options, value, onChange, tone, most, foldAfter = Infinity, ...group } = props;
  const { t } = useTranslation();
  const [first, setFirst] = useState(foldAfter);
  const [chosenBefore] = useState(value);
  const shown = options.filter(
    (option, index) => index < first || [...value, ...chosenBefore].includes(option.value),
  );
  const full = most !== undefined && value.length >= most;
  return (
    <Group {...group} role="group" tally={most ? `${value.length}/${most}` : undefined}>
      {shown.map(({ value: option, ...chip }) => {
        const selected = value.includes(option);
        return (
          <Chip
            key={String(option)}
            {...chip}
            role="checkbox"
            tone={tone}
            selected={selected}
            disabled={full && !selected}
            onPress={() =>
              onChange(selected ? value.filter((other) => other !== option) : [...value, option])
            }
          />
        );
      })}
      {shown.length < options.length && (
        <Chip
          icon={Plus}
          label={t('common.more', { count: options.length - shown.length })}
          onPress={() => setFirst(Infinity)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  line: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
