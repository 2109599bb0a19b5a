import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Acquaintance } from '#core/people/contract.ts';
import { initialOf } from '#core/text.ts';
import { useNow } from '@/data/now';
import { usePages } from '@/data/pages';
import { useRead } from '@/data/read';
import { dayName } from '@/i18n/times';
import { Avatar } from '@/ui/Avatar';
import { Empty } from '@/ui/Empty';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { underHeadings } from '@/ui/under-headings';
import { SafetySheet } from './SafetySheet';

/** Everyone the member has dealt with, or those of one Moment, whether or not they are in sight. */
export function ReportSomeoneScreen() {
  const { t } = useTranslation();
  const { moment: momentId } = useLocalSearchParams<{ moment?: string }>();
  const pages = usePages('GET /acquaintances', { query: { momentId } }, { staleTime: 0 });
  const contact = useRead('GET /server').data?.contact;
  const now = useNow();
  const [chosen, choose] = useState<Acquaintance>();
  const elsewhere = [
    t('moderation.someone.elsewhere'),
    contact && t('moderation.someone.write', { contact }),
  ].join(' ');

  function whereMet({ moment, day }: Acquaintance) {
    if (!moment) return t('moderation.someone.direct');
    return `${moment.title ?? t(`moments.activities.${moment.activity}`)} · ${dayName(day, now)}`;
  }

  return (
    <Screen
      title={t('moderation.someone.title')}
      back={momentId ? `/moments/${momentId}` : '/settings'}
      layout="fixed"
    >
      <List
        pages={pages}
        keyOf={({ id }) => id}
        renderItem={underHeadings(pages.items, whereMet, (who) => (
          <Row
            leading={<Avatar url={who.photoUrl} initial={initialOf(who.name)} size={40} />}
            title={who.name}
            trailing={<Icon icon={Flag} color="muted" />}
            onPress={() => choose(who)}
          />
        ))}
        header={<Text color="muted">{t('moderation.someone.how')}</Text>}
        footer={
          <Text variant="small" color="muted" selectable style={{ padding: space.lg }}>
            {elsewhere}
          </Text>
        }
        empty={<Empty icon={Flag} title={t('moderation.someone.none')} text={elsewhere} />}
      />
      {chosen && (
        <SafetySheet
          subject={{ kind: 'acquaintance', id: chosen.id, name: chosen.name }}
          onClose={() => choose(undefined)}
        />
      )}
    </Screen>
  );
}
