import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Person } from '#core/people/contract.ts';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/fields/Field';
import { useField } from '@/ui/form';
import { PersonTick } from '../PersonTick';
import type { MomentValues } from './values';

interface Props {
  control: Control<MomentValues>;
  guests: Person[];
  isPublic: boolean;
}

/** Whom to ask again. Only Connections can be invited; the others can find a public edition. */
export function LastGuests({ control, guests, isPublic }: Props) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ control, name: 'personIds' });
  const connections = guests.filter(({ connected }) => connected);
  const count = guests.length - connections.length;
  const others = [t('moments.again.others', { count }), isPublic && t('moments.again.findable')];
  return (
    <Field
      label={t('moments.again.guests')}
      hint={count > 0 ? others.filter(Boolean).join(' ') : undefined}
      error={error}
    >
      {connections.length > 0 && (
        <Card flush role="group" aria-label={t('moments.again.guests')}>
          {connections.map((person) => (
            <PersonTick key={person.id} person={person} ticked={value} onChange={onChange} />
          ))}
        </Card>
      )}
    </Field>
  );
}
