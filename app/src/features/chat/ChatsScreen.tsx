import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/pages';
import { Empty } from '@/ui/Empty';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { useWide } from '@/ui/theme';
import { Panes } from './Panes';
import { ThreadList } from './ThreadList';

function NoneOpen() {
  const { t } = useTranslation();
  const title = t('chat.noneOpen.title');
  return (
    <Stack grow justify="center" role="complementary" aria-label={title}>
      <Empty icon={MessagesSquare} title={title} text={t('chat.noneOpen.text')} />
    </Stack>
  );
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const { items, loaded } = usePages('GET /threads');
  const hasNone = loaded && items.length === 0;
  return (
    <Panes
      list={
        <Screen title={t('common.tabs.chats')} layout="fixed">
          <ThreadList />
        </Screen>
      }
      thread={wide && !hasNone && <NoneOpen />}
    />
  );
}
