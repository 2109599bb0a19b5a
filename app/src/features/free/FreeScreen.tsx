import { useIsFocused } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import type { FreeNow } from '#core/free/contract.ts';
import { SECOND } from '#core/time.ts';
import { act } from '@/data/act';
import { SafetyAdvice } from '@/features/moderation/SafetyAdvice';
import { ACTIVITY_ICONS } from '@/features/moments/activities';
import { Suggestions } from '@/features/moments/list/Suggestions';
import { RecordingNotice } from '@/features/presence/RecordingNotice';
import { clockTime } from '@/i18n/times';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { FreeMemberCard } from './FreeMemberCard';
import { FreePicker } from './FreePicker';
import { useFree } from './use-free';

/** No hint announces a stranger who becomes free. */
const REFRESH_MS = 5 * SECOND;

function WhileFree({ mine, items, located }: FreeNow & { mine: object }) {
  const { t } = useTranslation();
  const { activity } = mine;
  return (
    <>
      <Banner
        tone="marigold"
        icon={ACTIVITY_ICONS[activity]}
        title={t('free.activityUntil', {
          activity: t(`moments.activities.${activity}`),
          time: clockTime(mine.until),
        })}
        text={t('free.youAreOpen')}
        action={{ label: t('free.stop'), onPress: () => act('DELETE /me/free') }}
      />
      {!located && <RecordingNotice />}
      {items.length > 0 ? (
        <>
          <Section title={t('free.nearby', { count: items.length })} hint={t('free.reveals')}>
            {items.map((member) => (
              <FreeMemberCard key={member.person.id} member={member} />
            ))}
          </Section>
          <SafetyAdvice />
        </>
      ) : (
        <>
          <Empty
            icon={Radar}
            tone="marigold"
            title={located ? t('free.nobody') : t('free.unlocated')}
            text={located ? t('free.nobodyText') : t('free.unlocatedText')}
          />
          <Suggestions activity={activity} />
        </>
      )}
      <Button
        small
        kind="quiet"
        icon={BellRing}
        label={t('moments.alerts.friends')}
        href="/settings/alerts"
      />
    </>
  );
}

export function FreeScreen() {
  const { t } = useTranslation();
  const { read, mine } = useFree({ refetchInterval: useIsFocused() && REFRESH_MS });
  return (
    <Screen refreshable title={t('free.title')} back="/">
      <Loaded read={read}>
        {(free) => (mine ? <WhileFree {...free} mine={mine} /> : <FreePicker />)}
      </Loaded>
    </Screen>
  );
}
