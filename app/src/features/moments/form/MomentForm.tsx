import { yupResolver } from '@hookform/resolvers/yup';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#core/limits.ts';
import type { Moment, MomentDraft } from '#core/moments/contract.ts';
import { toWallTime } from '#core/moments/wall-time.ts';
import type { Person } from '#core/people/contract.ts';
import { useOnline } from '@/data/online';
import { services } from '@/data/services';
import { PlacePicker } from '@/features/places/PlacePicker';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChoiceField, TextField, useField } from '@/ui/form';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useDraftForm } from '@/ui/use-draft-form';
import { useSubmit } from '@/ui/use-submit';
import { useActivityOptions } from '../activities';
import { useFirstTime } from '../use-first-time';
import { LastGuests } from './LastGuests';
import { Preview } from './Preview';
import { draftOf, momentSchema, zoneOf, type MomentValues } from './values';
import { WhenFields } from './WhenFields';
import { WhoFields } from './WhoFields';

interface Props {
  title: string;
  submitLabel: string;
  back: string;
  /** Where the unsaved values are kept. */
  draftKey: string;
  initial: MomentValues;
  /** The start, unless the host chooses another. */
  proposedStart: number;
  edited?: Moment;
  lastGuests?: Person[];
  save: (draft: MomentDraft, personIds: string[]) => Promise<Moment>;
  onSaved: (moment: Moment) => void;
}

const resolver = yupResolver(momentSchema(() => services.data.now()));

const FIELD_FOR = { startsAt: 'start', endsAt: 'lengthMs', placeName: 'place' } as const;

export function MomentForm(props: Props) {
  const { draftKey, initial, proposedStart, edited, lastGuests = [] } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const firstTime = useFirstTime('host');
  const { form, ...draft } = useDraftForm(draftKey, { resolver, defaultValues: initial });
  const { control } = form;
  const [activity, place, chosen, audience] = useWatch({
    control,
    name: ['activity', 'place', 'start', 'audience'],
  });
  const start = chosen ?? toWallTime(proposedStart, zoneOf(place));
  const placeField = useField({ control, name: 'place' });
  const proposed = { title: t(`moments.titles.${activity}`), startsAt: proposedStart };
  const problems = Object.keys(useFormState({ control }).errors).length;

  const { submit, busy } = useSubmit(
    form,
    async (values) => {
      if (!edited && !(await firstTime.agreed())) return;
      const moment = await props.save(draftOf(values, proposed), values.personIds);
      draft.discard();
      props.onSaved(moment);
    },
    FIELD_FOR,
  );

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
      {draft.restored && (
        <Banner
          text={t('moments.form.restored')}
          action={{ label: t('moments.form.startOver'), onPress: draft.startOver }}
        />
      )}
      <Preview control={control} start={start} proposedTitle={proposed.title} />
      {edited && <Banner text={t('moments.form.editHint')} />}
      {lastGuests.length > 0 && (
        <LastGuests control={control} guests={lastGuests} isPublic={audience === 'public'} />
      )}
      <ChoiceField
        control={control}
        name="activity"
        scroll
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
      <WhenFields control={control} start={start} started={edited?.state === 'started'} />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('moments.form.description')}
        placeholder={t('moments.form.descriptionExample')}
        hint={t(`moments.form.descriptionHints.${audience}`)}
        limit={LIMITS.text.description}
      />
      <WhoFields control={control} edited={edited} />
      {firstTime.sheet}
    </Screen>
  );
}
