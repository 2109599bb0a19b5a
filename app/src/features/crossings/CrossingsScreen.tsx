import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/data/me';
import { useNow } from '@/data/now';
import { usePages } from '@/data/pages';
import { InboxButton } from '@/features/notifications/InboxButton';
import { RecordingNotice } from '@/features/presence/RecordingNotice';
import { RequestsCard } from '@/features/requests/RequestsCard';
import { Empty } from '@/ui/Empty';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { CrossingRow } from './CrossingRow';

const header = (
  <>
    <RecordingNotice />
    <RequestsCard />
  </>
);

/** Apart from the screen and its header, so that a new page draws neither again. */
function CrossingList() {
  const { t } = useTranslation();
  const crossings = usePages('GET /crossings');
  const { interests } = useMe();
  const now = useNow();
  return (
    <List
      pages={crossings}
      keyOf={({ person }) => person.id}
      renderItem={(item) => <CrossingRow crossing={item} viewerInterests={interests} now={now} />}
      header={header}
      empty={
        <Empty
          icon={Footprints}
          title={t('crossings.empty.title')}
          text={t('crossings.empty.text')}
          action={{
            label: t('crossings.empty.action'),
            onPress: () => router.navigate('/moments'),
          }}
        />
      }
    />
  );
}

export function CrossingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      layout="fixed"
      title={t('common.tabs.crossings')}
      actions={
        <>
          <IconButton icon={BookOpen} label={t('history.title')} href="/history" />
          <InboxButton />
        </>
      }
    >
      <CrossingList />
    </Screen>
  );
}
