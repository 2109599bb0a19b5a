import { refresh } from '@/data/cache';
import { RefreshControl } from '@/platform/RefreshControl';
import { useTheme } from './theme';
import { useAction } from './use-action';

/** A scroll view's `refreshControl`. A pull reads again all that the screens show. */
export function usePullToRefresh() {
  const { colors } = useTheme();
  const { run, busy } = useAction(() => refresh());
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={run}
      tintColor={colors.teal}
      colors={[colors.teal]}
      progressBackgroundColor={colors.card}
    />
  );
}
