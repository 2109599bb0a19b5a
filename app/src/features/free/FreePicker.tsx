import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { FREE } from '#core/free/rules.ts';
import type { Activity } from '#core/moments/activities.ts';
import { MINUTE } from '#core/time.ts';
import { act } from '@/data/act';
import { useActivityOptions } from '@/features/moments/activities';
import { duration } from '@/i18n/times';
import { Banner } from '@/ui/Banner';
import { Segmented } from '@/ui/fields/Segmented';
import { Icon } from '@/ui/Icon';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';

const LENGTHS: number[] = [FREE.minutes.min, FREE.minutes.default, 120, FREE.minutes.max];
const ICON = 28;

/** Choosing the activity is the last tap, so what it does is said above it. */
export function FreePicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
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
        <Stack row wrap gap="none" align="stretch" style={styles.grid}>
          {activities.map(({ value, label, icon }) => (
            <View key={value} style={styles.cell}>
              <Touch onPress={() => start(value)} style={styles.tile} activeStyle={styles.active}>
                {(busy) => (
                  <>
                    {busy ? (
                      <ActivityIndicator aria-hidden color={colors.amber} style={styles.spinner} />
                    ) : (
                      <Icon icon={icon} color="amber" size={ICON} />
                    )}
                    <Text variant="label" center>
                      {label}
                    </Text>
                  </>
                )}
              </Touch>
            </View>
          ))}
        </Stack>
      </Section>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { margin: -space.xs },
  cell: { minWidth: '33.3%', padding: space.xs },
  tile: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    borderWidth: 1,
    borderColor: colors.marigoldSoft,
    borderRadius: radius.card,
    backgroundColor: colors.marigoldSoft,
  },
  active: { borderColor: colors.amber },
  spinner: { height: ICON },
}));
