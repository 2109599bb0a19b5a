import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconTile, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, type Tone } from './tokens';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  text?: string;
  /** The next step. */
  action?: ButtonProps;
  children?: ReactNode;
}

export function Empty({ icon, tone, title, text, action, children }: Props) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Stack gap="sm" style={styles.words}>
        <Text variant="heading" level={2} center>
          {title}
        </Text>
        {!!text && (
          <Text color="muted" center>
            {text}
          </Text>
        )}
      </Stack>
      {action && <Button kind="secondary" {...action} />}
      {!!children && <Stack style={styles.more}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  words: { width: '100%', maxWidth: 340 },
  more: { alignSelf: 'stretch' },
});
