import { yupResolver } from '@hookform/resolvers/yup';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#core/limits.ts';
import type { Moment, MomentDraft } from '#core/moments/contract.ts';
import { readKept, useDraft } from '@/data/kept';
import { useOnline } from '@/data/online';
import { services } from '@/data/services';
import { PlacePicker } from '@/features/places/PlacePicker';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChoiceField, TextField, useField } from '@/ui/form';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useSubmit } from '@/ui/use-submit';
import { useActivityOptions } from '../activities';
import { useFirstTime } from '../use-first-time';
import { draftOf, momentSchema, type MomentValues } from './values';
import { WhenFields } from './WhenFields';
import { WhoFields } from './WhoFields';

interface Props {
  title: string;
  submitLabel: string;
  hint?: string;
  back: string;
  /** Where the unsaved values are kept. */
  draftKey: string;
  initial: MomentValues;
  /** The start, unless the host chooses another. */
  proposedStart: number;
  edited?: Moment;
  save: (draft: MomentDraft) => Promise<Moment>;
  onSaved: (moment: Moment) => void;
}

const resolver = yupResolver(momentSchema(() => services.data.now()));

const FIELD_FOR = { startsAt: 'start', endsAt: 'lengthMs', placeName: 'place' } as const;

export function MomentForm(props: Props) {
  const { draftKey, initial, proposedStart, edited } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const firstTime = useFirstTime('host');
  const [restored, setRestored] = useState(() => readKept<MomentValues>(draftKey));
  const form = useForm<MomentValues>({ resolver, defaultValues: restored ?? initial });
  const { control } = form;
  const draft = useDraft(draftKey, form);
  const [activity, place] = useWatch({ control, name: ['activity', 'place'] });
  const placeField = useField({ control, name: 'place' });
  const proposed = { title: t(`moments.titles.${activity}`), startsAt: proposedStart };
  const problems = Object.keys(useFormState({ control }).errors).length;

  const { submit, busy } = useSubmit(
    form,
    async (values) => {
      if (!edited && !(await firstTime.agreed())) return;
      const moment = await props.save(draftOf(values, proposed));
      draft.discard();
      props.onSaved(moment);
    },
    FIELD_FOR,
  );

  function startOver() {
    form.reset(initial);
    draft.discard();
    setRestored(undefined);
  }

  const footer = (
    <>
      {!online && <Banner tone="marigold" icon={WifiOff} text={t('moments.form.offline')} />}
      {problems > 0 && (
        <Text variant="small" color="danger" center>
          {t('moments.form.problems', { count: problems })}
        </Text>
      )}
      <Button kind="marigold" label={props.submitLabel} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Screen title={props.title} back={props.back} footer={footer}>
      {restored && (
        <Banner
          text={t('moments.form.restored')}
          action={{ label: t('moments.form.startOver'), onPress: startOver }}
        />
      )}
      {!!props.hint && <Text color="muted">{props.hint}</Text>}
      <ChoiceField
        control={control}
        name="activity"
        tone="marigold"
        label={t('moments.filters.activity')}
        options={useActivityOptions()}
      />
      <PlacePicker {...placeField} value={place} label={t('moments.form.place')} />
      <TextField
        control={control}
        name="title"
        label={t('moments.form.title')}
        placeholder={proposed.title}
        limit={LIMITS.text.title}
      />
      <WhenFields
        control={control}
        proposedStart={proposedStart}
        started={edited?.state === 'started'}
      />
      <WhoFields control={control} edited={edited} />
      {firstTime.sheet}
    </Screen>
  );
}
