import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles } from '../theme';
import { radius, size, space } from '../tokens';
import { Touch } from '../Touch';
import { Field, type ValueProps } from './Field';

export interface SwitchProps extends ValueProps<boolean> {
  /** A box to tick, for consent. A switch is for a setting. */
  checkbox?: boolean;
}

/** The mark of a checkbox or, round, of a radio, for a row that is one. */
export function Tick({ checked, round }: { checked: boolean; round?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.on, round && { borderRadius: radius.round }]}>
      {checked && <Icon icon={Check} color="onTeal" size={18} />}
    </View>
  );
}

/** The whole line can be pressed, label included. */
export function Switch({ label, hint, error, value, onChange, checkbox }: SwitchProps) {
  const styles = useStyles();
  return (
    <Field label={label} hideLabel error={error}>
      {(described) => (
        <Touch
          {...described}
          role={checkbox ? 'checkbox' : 'switch'}
          aria-checked={value}
          onPress={() => onChange(!value)}
          style={styles.line}
        >
          {checkbox && <Tick checked={value} />}
          <View style={styles.words}>
            <Text variant={checkbox ? 'body' : 'strong'}>{label}</Text>
            {!!hint && (
              <Text variant="small" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {!checkbox && (
            <View style={[styles.track, value && styles.on]}>
              <View style={[styles.thumb, value && styles.thumbOn]} />
            </View>
          )}
        </Touch>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  on: { backgroundColor: colors.teal, borderColor: colors.teal },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.outline },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onTeal },
}));
