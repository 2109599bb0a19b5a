import type { DemoTab } from '@/data/demo-tab';
import { askDemo, callDemo } from './dev-api.ts';
import { memberReady, tabStorage } from './members.ts';
import { online, tabFetch, TabSocket } from './network.ts';
import { arrive, position } from './position.ts';
import { readClock, skipped } from './time.ts';
import { drawBar, showFailure } from './view.ts';

globalThis.proximityDemo = {
  storage: tabStorage,
  fetch: tabFetch,
  WebSocket: TabSocket,
  online,
  position,
  onSkip: skipped.subscribe,
  codeSentTo: async (to) => (await askDemo<{ code: string | null }>('code', { to })).code,
  samplePhoto: async () => (await callDemo('face')).blob(),
} satisfies DemoTab;

drawBar();
Promise.all([readClock(), memberReady.then(arrive).then(skipped.fire)]).catch(showFailure);
