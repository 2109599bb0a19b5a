import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { act } from '@/data/act';
import { useNow } from '@/data/now';
import { goBack } from '@/ui/go-back';
import { rememberMoment } from '../participation';
import { WithMoment } from '../WithMoment';
import { MomentForm } from './MomentForm';
import { BLANK, defaultStart, nextWeekly, valuesOf } from './values';

function openCreated(moment: Moment) {
  rememberMoment(moment);
  router.replace(`/moments/${moment.id}`);
}

export function NewMomentScreen() {
  const { t } = useTranslation();
  return (
    <MomentForm
      title={t('moments.form.new')}
      submitLabel={t('moments.form.publish')}
      back="/moments"
      draftKey="moment-draft"
      initial={BLANK}
      proposedStart={defaultStart(useNow())}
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
      {(moment) => (
        <MomentForm
          title={title}
          submitLabel={t('common.save')}
          hint={t('moments.form.editHint')}
          back={`/moments/${moment.id}`}
          draftKey={`moment-edit:${moment.id}`}
          initial={valuesOf(moment)}
          proposedStart={Date.parse(moment.startsAt)}
          edited={moment}
          save={(body) => act('PATCH /moments/:id', { params: { id: moment.id }, body })}
          onSaved={() => goBack(`/moments/${moment.id}`)}
        />
      )}
    </WithMoment>
  );
}

export function HostAgainScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const title = t('moments.more.again');
  return (
    <WithMoment title={title}>
      {(moment) => (
        <MomentForm
          title={title}
          submitLabel={t('moments.form.publish')}
          hint={t('moments.more.againText')}
          back={`/moments/${moment.id}`}
          draftKey={`moment-again:${moment.id}`}
          initial={valuesOf(moment)}
          proposedStart={nextWeekly(moment, now)}
          save={(body) => act('POST /moments/:id/again', { params: { id: moment.id }, body })}
          onSaved={openCreated}
        />
      )}
    </WithMoment>
  );
}
