import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { Row, type RowProps } from '@/ui/Row';
import { PersonAvatar } from './PersonAvatar';

/** Opens the profile, unless it is given something else to do. */
export function PersonRow({ person, ...row }: { person: Person } & Partial<RowProps>) {
  return (
    <Row
      title={nameOf(person)}
      leading={<PersonAvatar person={person} />}
      href={row.onPress ? undefined : `/people/${person.id}`}
      {...row}
    />
  );
}
