import { StyleSheet } from 'react-native';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { faceOf } from '@/features/people/PersonAvatar';
import { Avatar } from '@/ui/Avatar';
import { Tick } from '@/ui/fields/Switch';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';

interface Props {
  person: Person;
  /** The ids of everyone who is ticked. */
  ticked: string[];
  onChange: (ticked: string[]) => void;
}

export function PersonTick({ person, ticked, onChange }: Props) {
  const checked = ticked.includes(person.id);
  const toggled = checked ? ticked.filter((id) => id !== person.id) : [...ticked, person.id];
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(toggled)}
      style={styles.line}
    >
      <Avatar {...faceOf(person)} size={44} />
      <Text variant="strong" style={styles.name}>
        {nameOf(person)}
      </Text>
      <Tick checked={checked} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  name: { flex: 1 },
});
