import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { nameOf } from '#core/people/names.ts';
import { PersonRow } from '@/features/people/PersonRow';
import { AnswerButtons } from '@/features/requests/AnswerButtons';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { removeGuest } from '../participation';

type Pending = NonNullable<Moment['pending']>[number];

/** For the host: those who asked, those on the waitlist, or those invited. */
export function Waiting({ moment, state }: { moment: Moment; state: Pending['state'] }) {
  const { t } = useTranslation();
  const waiting = moment.pending?.filter((pending) => pending.state === state);
  if (!waiting?.length || isOver(moment.state)) return null;

  function actionsFor({ id, person }: Pending) {
    if (state === 'requested') return <AnswerButtons request={{ id, person, kind: 'join' }} />;
    if (state === 'waitlisted') return null;
    return (
      <Button
        small
        kind="quiet"
        label={t('moments.invite.takeBack')}
        spokenLabel={t('moments.invite.takeBackFrom', { name: nameOf(person) })}
        onPress={() => removeGuest(moment, person.id)}
      />
    );
  }

  return (
    <Section title={t(`moments.waiting.${state}`)}>
      <Card flush>
        {waiting.map((pending) => (
          <PersonRow
            key={pending.id}
            person={pending.person}
            subtitle={pending.person.interests
              ?.map((name) => t(`profile.interests.${name}`))
              .join(', ')}
            subtitleLines={1}
            trailing={false}
            actions={actionsFor(pending)}
          />
        ))}
      </Card>
    </Section>
  );
}
