import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles } from '../theme';
import { radius, size, space } from '../tokens';
import { Touch } from '../Touch';
import type { Option } from './Chips';
import { Field, type ValueProps } from './Field';

export interface SegmentedProps<Value> extends ValueProps<Value> {
  options: readonly Option<Value>[];
}

/** One of two or three, side by side. */
export function Segmented<Value>({ options, value, onChange, ...field }: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      {(described) => (
        <View {...described} role="radiogroup" aria-label={field.label} style={styles.track}>
          {options.map((option) => {
            const selected = option.value === value;
            const figure = selected ? 'onTeal' : 'ink';
            return (
              <Touch
                key={String(option.value)}
                role="radio"
                aria-checked={selected}
                onPress={() => onChange(option.value)}
                style={[styles.segment, selected && styles.selected]}
              >
                {option.icon && <Icon icon={option.icon} color={figure} size={16} />}
                <Text variant="label" color={figure} center style={styles.label}>
                  {option.label}
                </Text>
              </Touch>
            );
          })}
        </View>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.sheet,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.teal },
  label: { flexShrink: 1 },
}));
