import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui/Button';
import { IconTile, type Glyph } from '@/ui/Icon';
import { Intro } from '@/ui/Intro';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface Props {
  title: string;
  text: string;
  points?: [icon: Glyph, text: string][];
  children?: ReactNode;
  accept: ButtonProps;
  decline: ButtonProps;
  /** It holds the screen's main heading, as opposed to lying in a sheet. */
  wholeScreen?: boolean;
  /** Its sheet shows the title. */
  untitled?: boolean;
}

/** Something that the app asks for: why, and a yes and a no. */
export function Explanation(props: Props) {
  const { title, text, points = [], children, accept, decline, wholeScreen, untitled } = props;
  return (
    <Stack gap="xl" justify="space-between" style={{ flexGrow: 1 }}>
      <Stack gap="lg">
        {wholeScreen ? (
          <Intro title={title} text={text} />
        ) : (
          <Stack gap="sm">
            {!untitled && (
              <Text variant="heading" level={3}>
                {title}
              </Text>
            )}
            <Text color="muted">{text}</Text>
          </Stack>
        )}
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
