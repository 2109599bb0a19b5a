import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withText } from '@/platform/typeface';
import { Icon, IconTile, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, type Tone } from './tokens';
import { Touch, type Press } from './Touch';

export interface RowProps extends Press {
  title: string;
  /** A day or a time, at the end of the title's line. */
  aside?: string;
  subtitle?: string;
  /** These cut long text, such as a chat's last message. */
  titleLines?: number;
  subtitleLines?: number;
  icon?: Glyph;
  tone?: Tone;
  /** An avatar, in place of the icon. */
  leading?: ReactNode;
  /** In place of a link's chevron. Nothing that can be pressed, if the row itself can. */
  trailing?: ReactNode;
  /** Buttons beside the row. They wrap below it when there is no room. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const { title, subtitle, subtitleLines, icon, tone, leading, trailing, actions, ...more } = props;
  const { children, titleLines, aside, ...press } = more;
  const styles = useStyles();
  const picture = leading ?? (icon && <IconTile icon={icon} tone={tone} />);
  const content = (
    <>
      {!!picture && <View style={!!children && styles.atTop}>{picture}</View>}
      <View style={styles.lines}>
        <View style={[styles.firstLine, !!titleLines && { flexWrap: 'nowrap' }]}>
          <Text
            variant="strong"
            color={tone === 'danger' ? 'danger' : 'ink'}
            numberOfLines={titleLines}
            style={styles.title}
          >
            {title}
          </Text>
          {!!aside && (
            <Text variant="small" color="muted" style={{ flexShrink: 0 }}>
              {aside}
            </Text>
          )}
        </View>
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (!!press.href && <Icon icon={ChevronRight} color="outline" />)}
    </>
  );
  const style = [styles.row, !!actions && styles.besideActions];
  const row =
    press.href || press.onPress ? (
      <Touch {...press} style={style} activeStyle={styles.active}>
        {content}
      </Touch>
    ) : (
      <View style={style}>{content}</View>
    );
  if (!actions) return row;
  return (
    <View style={styles.withActions}>
      {row}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.sunken },
  atTop: { alignSelf: 'flex-start' },
  lines: { flex: 1, gap: 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  withActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  besideActions: { flexGrow: 1, flexShrink: 1, flexBasis: withText(210) },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.lg,
    paddingVertical: space.sm,
  },
}));
