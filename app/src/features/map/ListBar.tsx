import List from 'lucide-react-native/icons/list';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withText } from '@/platform/typeface';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { isQuiet, type Nearby } from './nearby';

/** Under a phone's map: how much is around, also beyond its edges, and the way to the list. */
export function ListBar({ nearby, onOpen }: { nearby?: Nearby; onOpen: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const quiet = !!nearby && isQuiet(nearby);
  const counts = (['moments', 'people'] as const).flatMap((kind) =>
    nearby?.[kind].length ? t(`map.${kind}`, { count: nearby[kind].length }) : [],
  );
  return (
    <View style={styles.bar}>
      <Text variant="label" style={styles.counts}>
        {quiet ? t('map.quiet.title') : counts.join('\u00a0· ') || t('map.list.title')}
      </Text>
      {quiet ? (
        <Button small kind="secondary" icon={Sun} label={t('map.quiet.ideas')} href="/moments" />
      ) : (
        <Button
          small
          kind="secondary"
          icon={List}
          label={t('map.list.short')}
          spokenLabel={t('map.list.open')}
          onPress={onOpen}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  counts: { flexGrow: 1, flexShrink: 1, flexBasis: withText(110) },
}));
