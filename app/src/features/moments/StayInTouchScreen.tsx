import ContactRound from 'lucide-react-native/icons/contact-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { act } from '@/data/act';
import { useMe } from '@/data/me';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { PersonRow } from '@/features/people/PersonRow';
import { dayAndTime } from '@/i18n/times';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Empty } from '@/ui/Empty';
import { goBack } from '@/ui/go-back';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { PersonTick } from './PersonTick';
import { othersIn } from './status';
import { WithMoment } from './WithMoment';

function Prompt({ moment, until }: { moment: Moment; until: string }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const params = { id: moment.id };
  const parent = `/moments/${moment.id}`;
  const saved = useRead('GET /moments/:id/stay-in-touch', { params });
  const [changed, setChanged] = useState<string[]>();
  const ticked = changed ?? saved.data?.personIds ?? [];
  const others = othersIn(moment, me.id);

  async function save() {
    await act('PUT /moments/:id/stay-in-touch', { params, body: { personIds: ticked } });
    if (ticked.length > 0) toast(t('moments.stayInTouch.saved'));
    goBack(parent);
  }

  const label =
    ticked.length > 0
      ? t('moments.stayInTouch.keep', { count: ticked.length })
      : t('moments.stayInTouch.nobody');
  return (
    <Screen
      title={t('moments.stayInTouch.title')}
      back={parent}
      footer={
        saved.data && (
          <Button kind={ticked.length > 0 ? 'primary' : 'secondary'} label={label} onPress={save} />
        )
      }
    >
      <Stack gap="xs">
        <Text variant="label" color="amber">
          {moment.title}
        </Text>
        <Text variant="display" level={2}>
          {t('moments.stayInTouch.prompt')}
        </Text>
      </Stack>
      <Loaded read={saved}>
        {() => (
          <Card flush>
            {others.map((person) =>
              person.connected ? (
                <PersonRow
                  key={person.id}
                  person={person}
                  subtitle={t('moments.stayInTouch.already')}
                />
              ) : (
                <PersonTick key={person.id} person={person} ticked={ticked} onChange={setChanged} />
              ),
            )}
          </Card>
        )}
      </Loaded>
      <Banner
        icon={Lock}
        text={t('moments.stayInTouch.secret', { until: dayAndTime(until, now) })}
      />
    </Screen>
  );
}

export function StayInTouchScreen() {
  const { t } = useTranslation();
  const title = t('moments.stayInTouch.title');
  return (
    <WithMoment title={title}>
      {(moment) =>
        moment.stayInTouchUntil ? (
          <Prompt moment={moment} until={moment.stayInTouchUntil} />
        ) : (
          <Screen title={title} back={`/moments/${moment.id}`}>
            <Empty
              icon={ContactRound}
              title={t('moments.stayInTouch.closed')}
              text={t('moments.errors.stay_in_touch_closed')}
              action={{ label: t('moments.browse'), href: '/moments' }}
            />
          </Screen>
        )
      }
    </WithMoment>
  );
}
