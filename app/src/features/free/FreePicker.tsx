import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE } from '#core/free/rules.ts';
import type { Activity } from '#core/moments/activities.ts';
import { MINUTE } from '#core/time.ts';
import { act } from '@/data/act';
import { useNow } from '@/data/now';
import { useActivityOptions } from '@/features/moments/activities';
import { Poster } from '@/features/moments/Poster';
import { clockTime, duration } from '@/i18n/times';
import { withText } from '@/platform/typeface';
import { Banner } from '@/ui/Banner';
import { Segmented } from '@/ui/fields/Segmented';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';

const LENGTHS: number[] = [FREE.minutes.min, FREE.minutes.default, 120, FREE.minutes.max];

/** Choosing the activity is the last tap, so what it does is said above it. */
export function FreePicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = clockTime(useNow());
  const activities = useActivityOptions();
  const [minutes, setMinutes] = useState<number>(FREE.minutes.default);
  const start = (activity: Activity) => act('PUT /me/free', { body: { activity, minutes } });
  return (
    <>
      <Section title={t('free.howLong')}>
        <Segmented
          hideLabel
          label={t('free.howLong')}
          options={LENGTHS.map((value) => ({ value, label: duration(value * MINUTE) }))}
          value={minutes}
          onChange={setMinutes}
        />
        <Banner icon={Eye} text={t('free.makesOpen', { duration: duration(minutes * MINUTE) })} />
      </Section>
      <Section title={t('free.whatFor')}>
        <Stack row wrap gap="sm" align="stretch">
          {activities.map(({ value, label }) => (
            <Touch
              key={value}
              onPress={() => start(value)}
              style={styles.tile}
              activeStyle={styles.active}
            >
              {(busy) => (
                <>
                  <Poster square activity={value} time={time} height={56} faded={busy} />
                  <Text variant="label" center>
                    {label}
                  </Text>
                </>
              )}
            </Touch>
          ))}
        </Stack>
      </Section>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    minWidth: withText(84),
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.amber, backgroundColor: colors.marigoldSoft },
}));
