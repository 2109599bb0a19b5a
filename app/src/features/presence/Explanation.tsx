import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui/Button';
import { IconTile, type Glyph } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface Props {
  title: string;
  text: string;
  points?: [icon: Glyph, text: string][];
  children?: ReactNode;
  accept: ButtonProps;
  decline: ButtonProps;
}

/** Something that the app asks for: why, and a yes and a no. */
export function Explanation({ title, text, points = [], children, accept, decline }: Props) {
  return (
    <Stack gap="xl" justify="space-between" style={{ flexGrow: 1 }}>
      <Stack gap="lg">
        <Stack gap="sm">
          <Text variant="title" level={2}>
            {title}
          </Text>
          <Text color="muted">{text}</Text>
        </Stack>
        {points.map(([icon, point]) => (
          <Stack key={point} row>
            <IconTile icon={icon} />
            <Text style={{ flex: 1 }}>{point}</Text>
          </Stack>
        ))}
        {children}
      </Stack>
      <Stack gap="xs">
        <Button {...accept} />
        <Button kind="quiet" {...decline} />
      </Stack>
    </Stack>
  );
}
