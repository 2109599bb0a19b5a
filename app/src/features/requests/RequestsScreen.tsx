import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IncomingRequest } from '#core/requests/contract.ts';
import { usePages } from '@/data/pages';
import { MomentRow } from '@/features/moments/MomentRow';
import { PersonRow } from '@/features/people/PersonRow';
import { Card } from '@/ui/Card';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { AnswerButtons } from './AnswerButtons';

function RequestCard({ request }: { request: IncomingRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, person, moment } = request;
  return (
    <Card flush style={styles.card}>
      <PersonRow
        person={person}
        subtitle={t(`requests.kinds.${moment?.meetNow ? 'meetNow' : kind}`)}
      />
      {moment && (
        <View style={styles.moment}>
          <MomentRow moment={moment} />
        </View>
      )}
      <Stack row wrap gap="sm" justify="flex-end" style={styles.answers}>
        <AnswerButtons key={request.id} request={request} />
      </Stack>
    </Card>
  );
}

export function RequestsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('requests.title')} back="/crossings" layout="fixed">
      <List
        pages={usePages('GET /requests')}
        keyOf={(request) => request.id}
        renderItem={(request) => <RequestCard request={request} />}
        empty={
          <Empty
            icon={Hand}
            title={t('requests.empty.title')}
            text={t('requests.empty.text')}
            action={{ label: t('requests.empty.action'), href: '/crossings' }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { marginHorizontal: space.lg, marginBottom: space.md },
  moment: { marginHorizontal: space.sm, borderRadius: radius.card, backgroundColor: colors.paper },
  answers: { padding: space.md },
}));
