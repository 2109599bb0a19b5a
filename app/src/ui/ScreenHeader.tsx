import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack, useHardwareBack } from './go-back';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space } from './tokens';

export interface ScreenHeaderProps {
  title: string;
  /** Shows a back button. A path is the screen to open when there is no history. */
  back?: string | (() => void);
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Drawn in place of the title. It, or the content, then holds the level 1 heading. */
  heading?: ReactNode;
}

export function ScreenHeader({ title, back, actions, heading }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const leave = typeof back === 'string' ? () => goBack(back) : back;
  useHardwareBack(leave);
  return (
    <View style={[styles.header, !back && styles.tabHeader]}>
      {!!back && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={leave} />}
      <View style={back || heading !== undefined ? styles.title : styles.tabTitle}>
        {heading === undefined ? (
          <Text variant={back ? 'heading' : 'display'} level={1} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          heading
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  tabHeader: { minHeight: 68, flexWrap: 'wrap', paddingLeft: space.lg, paddingTop: space.lg },
  title: { flex: 1 },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
