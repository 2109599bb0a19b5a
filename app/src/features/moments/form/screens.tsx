import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITIES } from '#core/moments/activities.ts';
import type { Moment } from '#core/moments/contract.ts';
import { startProblem } from '#core/moments/timing.ts';
import { nextWeekly } from '#core/moments/weekly.ts';
import { act } from '@/data/act';
import { useMe } from '@/data/me';
import { useNow } from '@/data/now';
import { goBack } from '@/ui/go-back';
import { rememberMoment } from '../participation';
import { othersIn } from '../status';
import { WithMoment } from '../WithMoment';
import { MomentForm } from './MomentForm';
import { BLANK, defaultStart, valuesOf } from './values';

function openCreated(moment: Moment) {
  rememberMoment(moment);
  router.replace(`/moments/${moment.id}`);
}

const forHost = (form: (moment: Moment) => ReactNode) =>
  function formOrMoment(moment: Moment) {
    return moment.hosting ? form(moment) : <Redirect href={`/moments/${moment.id}`} />;
  };

/** An idea opens it with `?activity=walk&startsAt=…`. */
export function NewMomentScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const idea = useLocalSearchParams<{ activity?: string; startsAt?: string }>();
  const activity = ACTIVITIES.find((known) => known === idea.activity);
  const startsAt = Date.parse(idea.startsAt ?? '');
  return (
    <MomentForm
      title={t('moments.form.new')}
      submitLabel={t('moments.form.publish')}
      back="/moments"
      draftKey={activity ? `moment-draft:${activity}` : 'moment-draft'}
      initial={{ ...BLANK, activity: activity ?? BLANK.activity }}
      proposedStart={startsAt && !startProblem(startsAt, now) ? startsAt : defaultStart(now)}
      save={(body) => act('POST /moments', { body })}
      onSaved={openCreated}
    />
  );
}

export function EditMomentScreen() {
  const { t } = useTranslation();
  const title = t('moments.form.edit');
  return (
    <WithMoment title={title}>
      {forHost((moment) => (
        <MomentForm
          title={title}
          submitLabel={t('common.save')}
          back={`/moments/${moment.id}`}
          draftKey={`moment-edit:${moment.id}`}
          initial={valuesOf(moment)}
          proposedStart={Date.parse(moment.startsAt)}
          edited={moment}
          save={(body) => act('PATCH /moments/:id', { params: { id: moment.id }, body })}
          onSaved={() => goBack(`/moments/${moment.id}`)}
        />
      ))}
    </WithMoment>
  );
}

function HostAgain({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const params = { id: moment.id };
  const guests = othersIn(moment, useMe().id);
  const invitable = guests.filter(({ connected }) => connected).map(({ id }) => id);
  return (
    <MomentForm
      title={t('moments.again.title')}
      submitLabel={t('moments.form.publish')}
      back={`/moments/${moment.id}`}
      draftKey={`moment-again:${moment.id}`}
      initial={{ ...valuesOf(moment), personIds: invitable }}
      proposedStart={nextWeekly(moment, useNow())}
      lastGuests={guests}
      save={(draft, ticked) => {
        // A draft may have ticked someone who is no longer a Connection.
        const personIds = invitable.filter((id) => ticked.includes(id));
        return act('POST /moments/:id/again', { params, body: { ...draft, personIds } });
      }}
      onSaved={openCreated}
    />
  );
}

export function HostAgainScreen() {
  const { t } = useTranslation();
  return (
    <WithMoment title={t('moments.again.title')}>
      {forHost((moment) => (
        <HostAgain moment={moment} />
      ))}
    </WithMoment>
  );
}
