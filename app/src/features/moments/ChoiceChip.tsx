import { useState } from 'react';
import { Chip } from '@/ui/fields/Chip';
import { Choice, type Option } from '@/ui/fields/Chips';
import type { Glyph } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';

export interface ChoiceChipProps<Value> {
  label: string;
  icon: Glyph;
  /** The name of choosing nothing. */
  any: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** An optional choice, folded into one chip that opens a sheet. */
export function ChoiceChip<Value>({
  label,
  icon,
  any,
  options,
  value,
  onChange,
}: ChoiceChipProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        icon={chosen?.icon ?? icon}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Choice
          label={label}
          hideLabel
          options={[{ value: undefined, label: any }, ...options]}
          value={value}
          onChange={(next) => {
            setOpen(false);
            onChange(next);
          }}
        />
      </Sheet>
    </>
  );
}
