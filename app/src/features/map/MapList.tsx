import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dot } from '#core/presence/contract.ts';
import { useRead } from '@/data/read';
import { MomentRow } from '@/features/moments/MomentRow';
import { PersonRow } from '@/features/people/PersonRow';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { dotDistanceText, isQuiet, type Nearby, type Origin } from './nearby';

const ROWS = { first: 4, more: 10 };

function DotRow({ dot, from }: { dot: Dot; from: Origin }) {
  const { t } = useTranslation();
  const { data: person } = useRead('GET /people/:id', { params: { id: dot.id } });
  const subtitle = dotDistanceText(from, dot);
  return person ? (
    <PersonRow person={person} subtitle={subtitle} />
  ) : (
    <Row icon={UserRound} title={t('map.someone')} subtitle={subtitle} href={`/people/${dot.id}`} />
  );
}

function Rows({ title, more, rows }: { title?: string; more: string; rows: ReactElement[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(title ? ROWS.first : ROWS.more);
  if (rows.length === 0) return null;
  return (
    <View>
      {!!title && (
        <Text variant="label" color="muted" level={3} style={styles.title}>
          {title} · {rows.length}
        </Text>
      )}
      {rows.slice(0, shown)}
      {rows.length > shown && (
        <Button
          small
          kind="quiet"
          label={t('map.list.more')}
          spokenLabel={more}
          onPress={() => setShown(shown + ROWS.more)}
        />
      )}
    </View>
  );
}

interface Props {
  nearby: Nearby;
  from: Origin;
  /** For a list of one kind, which its sheet's title names. */
  untitled?: boolean;
}

/** What the map shows, as rows. */
export function MapList({ nearby, from, untitled }: Props) {
  const { t } = useTranslation();
  if (isQuiet(nearby)) {
    const action = { label: t('map.quiet.ideas'), href: '/moments' };
    return (
      <Empty
        icon={Sun}
        tone="marigold"
        title={t('map.quiet.title')}
        text={t('map.quiet.text')}
        action={action}
      />
    );
  }
  return (
    <View style={styles.list}>
      <Rows
        title={untitled ? undefined : t('map.list.moments')}
        more={t('map.list.moreMoments')}
        rows={nearby.moments.map((moment) => (
          <MomentRow key={moment.id} moment={moment} />
        ))}
      />
      <Rows
        title={untitled ? undefined : t('map.list.people')}
        more={t('map.list.morePeople')}
        rows={nearby.people.map((dot) => (
          <DotRow key={dot.id} dot={dot} from={from} />
        ))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  title: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
