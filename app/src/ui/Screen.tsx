import { useFocusEffect, useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusScreen } from '@/platform/focus';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '@/platform/keyboard';
import { setPageTitle } from '@/platform/page';
import { OfflineNotice } from './OfflineNotice';
import { noteScreenShown } from './open-screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Text } from './Text';
import { makeStyles } from './theme';
import { size, space } from './tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props extends ScreenHeaderProps {
  /**
   * `scroll`: a padded column that scrolls. `fixed`: a column for a list or a chat, which scrolls by
   * itself. `bare`: the whole window and no header, for the map.
   */
  layout?: 'scroll' | 'fixed' | 'bare';
  /** A slimmer column in a wide window, for a screen with no side rail. */
  narrow?: boolean;
  /** Pulling a `scroll` layout down reads it again, as every `List` does. */
  refreshable?: boolean;
  /** The main action. It stays in sight, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Room kept between the keyboard and the focused field, for its error and the footer. */
const ABOVE_KEYBOARD = 120;

export function Screen(props: Props) {
  const { layout = 'scroll', narrow, refreshable, footer, children, ...header } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabs ? 0 : insets.bottom;
  const pageTitle = t('common.pageTitle', { title: header.title });
  // A screen that a guard puts in another's place misses its focus event.
  const focused = useIsFocused();
  const main = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (!focused) return;
    setPageTitle(pageTitle);
    focusScreen(main.current, header.title);
  }, [focused, pageTitle, header.title]);
  useFocusEffect(noteScreenShown);

  const column = [styles.column, narrow && styles.narrow];
  const bar = !!footer && <View style={[column, styles.footer]}>{footer}</View>;
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottom,
  };
  return (
    <View ref={main} role="main" style={[styles.screen, safe]}>
      <OfflineNotice />
      {layout === 'bare' ? (
        <Text level={1} spokenOnly>
          {header.title}
        </Text>
      ) : (
        <View style={column}>
          <ScreenHeader {...header} />
        </View>
      )}
      {layout === 'scroll' ? (
        <>
          <KeyboardAwareScrollView
            tabIndex={0}
            role="group"
            aria-label={header.title}
            refreshControl={refreshable ? refreshControl : undefined}
            bottomOffset={ABOVE_KEYBOARD}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottom }}>{bar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, layout === 'fixed' && column]}
        >
          <View style={styles.fill}>{children}</View>
          {bar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  fill: { flex: 1 },
  scroller: { flex: 1, outlineOffset: -2 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  narrow: { maxWidth: size.narrowColumn },
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.paper,
  },
}));
