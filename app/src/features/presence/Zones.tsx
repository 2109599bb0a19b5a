import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { distance } from '#core/geo.ts';
import { isPrivate, type Zone } from '#core/presence/recording/zones.ts';
import { cellOutline } from '@/features/places/cell-outline';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/confirm';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useDevice } from './device';
import { recorder } from './pings';
import { ZoneStep } from './ZoneStep';

const ICONS = { home: House, chosen: ShieldCheck, nights: Moon };

export function Zones({ zones }: { zones: Zone[] }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState<'home' | 'chosen'>();
  const close = () => setAdding(undefined);
  return (
    <Section title={t('presence.zones.title')} hint={t('presence.zones.hint')}>
      <Card flush>
        {!zones.some(({ kind }) => kind === 'home') && (
          <Row
            icon={House}
            tone="marigold"
            title={t('presence.zones.addHome')}
            onPress={() => setAdding('home')}
          />
        )}
        {zones.map((zone) => (
          <ZoneRow key={`${zone.kind} ${zone.cells.join()}`} zone={zone} />
        ))}
        <Row
          icon={Plus}
          tone="neutral"
          title={t('presence.zones.add')}
          onPress={() => setAdding('chosen')}
        />
      </Card>
      {adding && (
        <Sheet title={t(`presence.newZone.${adding}.title`)} onClose={close}>
          <ZoneStep
            untitled
            kind={adding}
            onAdded={close}
            decline={{ label: t('common.cancel'), onPress: close }}
          />
        </Sheet>
      )}
    </Section>
  );
}

function ZoneRow({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const fix = useDevice((device) => device.fix);
  const name = t(`presence.zones.kinds.${zone.kind}`);

  function whereabouts() {
    if (!fix) return undefined;
    if (isPrivate([zone], fix)) return t('presence.zones.here');
    const metres = Math.min(
      ...zone.cells.flatMap(cellOutline).map((corner) => distance(corner, fix)),
    );
    return t('presence.zones.away', { km: Math.ceil(metres / 100) / 10 });
  }

  async function remove() {
    const sure = await confirm({
      title: t('presence.zones.removeTitle'),
      message: t('presence.zones.removeText'),
      confirmLabel: t('presence.zones.removeConfirm'),
      destructive: true,
    });
    if (sure) await recorder.removeZone(zone);
  }

  return (
    <Row
      icon={ICONS[zone.kind]}
      title={name}
      subtitle={whereabouts()}
      trailing={
        <IconButton icon={Trash} label={t('presence.zones.remove', { name })} onPress={remove} />
      }
    />
  );
}
