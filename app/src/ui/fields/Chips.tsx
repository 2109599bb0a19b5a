import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import type { Glyph } from '../Icon';
import { useWide } from '../theme';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import type { ValueProps } from './Field';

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

export interface ChoiceProps<Value> extends ValueProps<Value>, Look {
  options: readonly Option<Value>[];
}

function Radios<Value>({ options, value, onChange, tone, ...group }: ChoiceProps<Value>) {
  const [first] = useState(value);
  const [openAt, setOpenAt] = useState<number>();
  const noteFirst = ({ nativeEvent }: LayoutChangeEvent) =>
    setOpenAt(openAt ?? nativeEvent.layout.x);
  return (
    <ChipGroup {...group} role="radiogroup" openAt={openAt}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role="radio"
          tone={tone}
          selected={option === value}
          onLayout={option === first ? noteFirst : undefined}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

/** One of several. A line that scrolls opens at the chosen one, also when the window narrows. */
export function Choice<Value>(props: ChoiceProps<Value>) {
  return <Radios key={String(useWide())} {...props} />;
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
    <ChipGroup {...group} role="group" tally={most ? `${value.length}/${most}` : undefined}>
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
    </ChipGroup>
  );
}
