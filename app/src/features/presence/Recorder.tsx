import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { inTurn } from '#core/in-turn.ts';
import { isInvisible } from '#core/presence/recording/filter.ts';
import type { Fix } from '#core/presence/recording/thinning.ts';
import { MINUTE, toInstant } from '#core/time.ts';
import type { DemoTab } from '@/data/demo-tab';
import { prefetchMe } from '@/data/me';
import { useNow } from '@/data/now';
import { services } from '@/data/services';
import { useActive } from '@/platform/active';
import { startBackground, stopBackground } from '@/platform/location';
import { useDeviceState } from './access';
import { useDevice } from './device';
import { byServerClock, recorder } from './pings';
import { useFixes } from './use-fixes';
import { useVisibility } from './use-visibility';

/** Sends the member's pings. It draws nothing. */
export const Recorder = () =>
  services.demo ? <Simulated position={services.demo.position} /> : <Measured />;

let clockKnown: Promise<void> | undefined;

async function ping(fix: Fix) {
  // The server's time comes with its first answer.
  await (clockKnown ??= prefetchMe());
  await recorder.recordOpen(byServerClock(fix));
}

const inOrder = inTurn();

function Measured() {
  const { t } = useTranslation();
  const now = useNow();
  const { access, recording } = useDevice();
  const visible = !!recording && !isInvisible(recording, now);
  const chosen = recording?.background;
  useDeviceState();
  useFixes(visible && recording.homeAsked ? ping : undefined);

  // `access` is new on each return to the app, which is when Android lets the task start again.
  useEffect(() => {
    if (!access || chosen === undefined || !useActive.getState()) return;
    const allowed = access.whileOpen === 'precise' && access.background === 'granted';
    const notice = { title: t('presence.service.title'), body: t('presence.service.body') };
    const change = visible && chosen && allowed ? () => startBackground(notice) : stopBackground;
    void inOrder(change).then(
      () => useDevice.setState({ taskFailed: false }),
      () => useDevice.setState({ taskFailed: true }),
    );
  }, [access, chosen, visible, t]);
  return null;
}

/** A demo position needs no permission, ignores private zones, and pings from a hidden tab too. */
function Simulated({ position }: Pick<DemoTab, 'position'>) {
  const visible = useVisibility().mode !== 'invisible';
  useEffect(() => {
    if (!visible) return;
    async function send() {
      const point = position.get();
      if (!point) return;
      const pings = [{ ...point, recordedAt: toInstant(services.data.now()), simulated: true }];
      await services.data.call('POST /pings', { body: { pings } }).catch(() => undefined);
    }
    void prefetchMe().then(send);
    const timer = setInterval(() => void send(), MINUTE);
    const stop = position.subscribe(send);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [visible, position]);
  return null;
}
