import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: Props) {
  return (
    <Stack gap="sm">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {!!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      {children}
    </Stack>
  );
}
