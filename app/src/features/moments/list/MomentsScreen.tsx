import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestsButton } from '@/features/requests/RequestsButton';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/fields/Segmented';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/tokens';
import { MineList } from './MineList';
import { NearbyList } from './NearbyList';

const LISTS = ['nearby', 'mine'] as const;

export function MomentsScreen() {
  const { t } = useTranslation();
  const mine = useLocalSearchParams().list === 'mine';
  return (
    <Screen
      title={t('common.tabs.moments')}
      layout="fixed"
      actions={
        <>
          <IconButton icon={BookOpen} label={t('history.title')} href="/history" />
          <RequestsButton />
        </>
      }
      footer={
        <Button kind="marigold" icon={Plus} label={t('moments.create')} href="/moments/new" />
      }
    >
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segmented
          label={t('moments.lists')}
          hideLabel
          options={LISTS.map((value) => ({ value, label: t(`moments.${value}.title`) }))}
          value={mine ? 'mine' : 'nearby'}
          onChange={(list) => router.setParams({ list })}
        />
      </View>
      {mine ? <MineList /> : <NearbyList />}
    </Screen>
  );
}
