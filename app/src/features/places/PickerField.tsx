import MapPin from 'lucide-react-native/icons/map-pin';
import { Icon } from '@/ui/Icon';
import { Field, useBoxStyles, type FieldProps } from '@/ui/fields/Field';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

interface Props extends FieldProps {
  chosen: string | undefined;
  placeholder: string;
  onOpen: () => void;
}

/** Shows what was chosen, and opens the sheet that chooses. */
export function PickerField({ chosen, placeholder, onOpen, ...field }: Props) {
  const styles = useBoxStyles();
  return (
    <Field {...field}>
      {(described) => (
        <Touch
          {...described}
          aria-label={`${field.label}, ${chosen ?? placeholder}`}
          onPress={onOpen}
          style={[styles.box, !!field.error && styles.invalid]}
        >
          <Stack row gap="sm">
            <Icon icon={MapPin} color={chosen ? 'teal' : 'muted'} />
            <Text color={chosen ? 'ink' : 'muted'} style={{ flex: 1 }}>
              {chosen ?? placeholder}
            </Text>
          </Stack>
        </Touch>
      )}
    </Field>
  );
}
