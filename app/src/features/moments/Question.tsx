import type { ReactNode } from 'react';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface Props {
  title: string;
  text: string;
  /** The buttons that answer it. */
  children: ReactNode;
}

export function Question({ title, text, children }: Props) {
  return (
    <Card tone="marigold">
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text variant="small">{text}</Text>
      </Stack>
      <Stack row wrap gap="sm">
        {children}
      </Stack>
    </Card>
  );
}
