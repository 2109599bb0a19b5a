import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/ui/theme';

/** The list of chats beside the open one. Given one alone, it fills the window. */
export function Panes({ list, thread }: { list: ReactNode; thread: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      {!!list && <View style={thread ? styles.side : styles.fill}>{list}</View>}
      {!!thread && <View style={styles.fill}>{thread}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.paper },
  side: { width: '42%', maxWidth: 380, borderRightWidth: 1, borderRightColor: colors.line },
  fill: { flex: 1 },
}));
