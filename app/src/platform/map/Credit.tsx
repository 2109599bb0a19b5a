import type { CSSProperties } from 'react';
import { useTheme } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { font } from '../typeface';

/** The credit that the data's licence asks for, and that of the hosted tiles' schema. */
export function Credit({ hosted }: { hosted: boolean }) {
  const { colors } = useTheme();
  return (
    <a
      href="https://www.openstreetmap.org/copyright"
      target="_blank"
      rel="noreferrer"
      style={{
        ...(font(400, 11, 16) as CSSProperties),
        position: 'absolute',
        right: 0,
        bottom: 0,
        padding: `2px ${space.sm}px`,
        borderTopLeftRadius: radius.small,
        background: colors.land,
        color: colors.muted,
        textDecoration: 'none',
      }}
    >
      {hosted ? '© OpenMapTiles © OpenStreetMap' : '© OpenStreetMap'}
    </a>
  );
}
