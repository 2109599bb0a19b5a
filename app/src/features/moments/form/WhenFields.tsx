import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TIMING } from '#core/moments/timing.ts';
import type { WallTime } from '#core/moments/wall-time.ts';
import { useNow } from '@/data/now';
import { duration } from '@/i18n/times';
import { withText } from '@/platform/typeface';
import { Choice } from '@/ui/fields/Chips';
import { DateTimeInput } from '@/ui/fields/DateTimeInput';
import { StepperField, useField } from '@/ui/form';
import { Stack } from '@/ui/Stack';
import { dayOptions, foreignZone } from '../days';
import { zoneOf, type MomentValues } from './values';

interface Props {
  control: Control<MomentValues>;
  /** The one that the host chose, or else the one proposed. */
  start: WallTime;
  /** A Moment that has started keeps its start. */
  started: boolean;
}

export function WhenFields({ control, start, started }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const [place, chosen] = useWatch({ control, name: ['place', 'start'] });
  const { onChange, error } = useField({ control, name: 'start' });
  const timeZone = zoneOf(place);
  const city = foreignZone(now, timeZone);

  useEffect(() => {
    if (started && chosen) onChange(null);
  }, [started, chosen, onChange]);

  const length = (
    <StepperField
      control={control}
      name="lengthMs"
      label={t('moments.form.length')}
      hint={started ? t('moments.form.startedAt', { time: start.time }) : undefined}
      min={TIMING.length.minMs}
      max={TIMING.length.maxMs}
      step={TIMING.length.minMs}
      format={duration}
    />
  );
  if (started) return length;
  return (
    <>
      <Choice
        scroll
        tone="marigold"
        label={t('moments.form.date')}
        options={dayOptions(now, timeZone)}
        value={start.day}
        onChange={(day) => onChange({ ...start, day })}
      />
      <Stack row wrap gap="xl" align="flex-start">
        <View style={{ flexGrow: 1, flexBasis: withText(140) }}>
          <DateTimeInput
            mode="time"
            label={t('moments.form.time')}
            hint={city && t('moments.zone', { city })}
            error={error}
            value={start.time}
            onChange={(time) => onChange({ ...start, time })}
          />
        </View>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: withText(184) }}>{length}</View>
      </Stack>
    </>
  );
}
