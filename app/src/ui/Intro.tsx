import { IconTile, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** Opens a step that asks one thing. It holds the screen's level 1 heading. */
export function Intro({ icon, title, text }: { icon?: Glyph; title: string; text: string }) {
  return (
    <Stack gap="lg">
      {icon && <IconTile icon={icon} size={56} />}
      <Stack gap="sm">
        <Text variant="display" level={1}>
          {title}
        </Text>
        <Text color="muted">{text}</Text>
      </Stack>
    </Stack>
  );
}
