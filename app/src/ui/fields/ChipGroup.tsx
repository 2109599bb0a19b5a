import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '../Stack';
import { useWide } from '../theme';
import { space } from '../tokens';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  role: 'group' | 'radiogroup';
  scroll?: boolean;
  /** How far along a line that scrolls, in points, lies the chip to show first. */
  openAt?: number;
  tally?: string;
  children: ReactNode;
}

export function ChipGroup({ role, scroll, openAt = 0, children, ...field }: Props) {
  const oneLine = !useWide() && scroll;
  const line = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    // The end of the chip before shows that the line goes on.
    line.current?.scrollTo({ x: Math.max(0, openAt - space.xxxl), animated: false });
  }, [openAt]);

  return (
    <Field {...field}>
      {(described) => {
        const chips = (
          <Stack {...described} row wrap={!oneLine} gap="sm" role={role} aria-label={field.label}>
            {children}
          </Stack>
        );
        if (!oneLine) return chips;
        return (
          <ScrollView
            ref={line}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.bleed}
            contentContainerStyle={styles.line}
          >
            {chips}
          </ScrollView>
        );
      }}
    </Field>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  line: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
