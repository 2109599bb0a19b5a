import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NIGHT, type Hours } from '#core/presence/recording/nights.ts';
import { Card } from '@/ui/Card';
import { Stepper } from '@/ui/fields/Stepper';
import { Switch } from '@/ui/fields/Switch';
import { Sheet } from '@/ui/Sheet';
import { useDevice } from './device';
import { Disclosure } from './Disclosure';
import { recordsInBackground } from './hindrance';
import { recorder } from './pings';

const onTheHour = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`;
const pauseDuring = (nightPause: Hours | null) => recorder.choose({ nightPause });

export function BackgroundChoices({ nightPause }: { nightPause: Hours | null }) {
  const { t } = useTranslation();
  const on = useDevice(recordsInBackground);
  const [disclosing, setDisclosing] = useState(false);
  const close = () => setDisclosing(false);
  return (
    <Card>
      <Switch
        label={t('presence.background.record')}
        value={on}
        onChange={(wanted) =>
          wanted ? setDisclosing(true) : recorder.choose({ background: false })
        }
      />
      {on && (
        <Switch
          label={t('presence.background.nightPause')}
          value={nightPause !== null}
          onChange={(wanted) => pauseDuring(wanted ? NIGHT : null)}
        />
      )}
      {on && nightPause && (
        <>
          {/* The evening runs on past midnight, to hour 27. */}
          <Stepper
            label={t('presence.background.from')}
            min={19}
            max={27}
            format={onTheHour}
            value={nightPause.from < 12 ? nightPause.from + 24 : nightPause.from}
            onChange={(from) => pauseDuring({ ...nightPause, from: from % 24 })}
          />
          <Stepper
            label={t('presence.background.to')}
            min={4}
            max={12}
            format={onTheHour}
            value={nightPause.to}
            onChange={(to) => pauseDuring({ ...nightPause, to })}
          />
        </>
      )}
      <Sheet open={disclosing} title={t('presence.title')} onClose={close}>
        <Disclosure onDone={close} />
      </Sheet>
    </Card>
  );
}
