import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { makeStyles } from '../theme';
import { radius, size, space } from '../tokens';

export interface FieldProps {
  label: string;
  /** The label is only read out, as for a search box or a filter. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export interface ValueProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Ties a control to the hint or error under it. */
interface Described {
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface Props extends FieldProps {
  /** A count at the end of the label's line. */
  tally?: string;
  children: ReactNode | ((described: Described) => ReactNode);
}

/** A control with its label above it, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, tally, children }: Props) {
  const noteId = useId();
  const described = {
    'aria-invalid': !!error,
    'aria-describedby': error || hint ? noteId : undefined,
  };
  // A phone does not read an alert out by itself.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Stack row justify="space-between">
          <Text variant="label" style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {!!tally && (
            <Text variant="small" color="muted">
              {tally}
            </Text>
          )}
        </Stack>
      )}
      {typeof children === 'function' ? children(described) : children}
      {error ? (
        <Stack row gap="xs" role="alert" id={noteId}>
          <Icon icon={CircleAlert} color="danger" size={16} />
          <Text variant="small" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Stack>
      ) : (
        !!hint && (
          <Text variant="small" color="muted" id={noteId}>
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

/** The box round anything that is typed in or opens a picker. */
export const useBoxStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
