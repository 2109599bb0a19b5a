import { memoryStore } from '#client/storage.ts';
import { nodeCipher } from '#dev/testing/cipher.ts';
import { offset } from '../../geo.ts';
import { createRecorder } from './recorder.ts';

const HOME = { lat: 48.8712, lng: 2.3637 };
const CLINIC = offset(HOME, 2000, 0);
const KEYS = { ada: 'a'.repeat(64), bob: 'b'.repeat(64) };

async function adasPhone() {
  const storage = memoryStore();
  const recorder = createRecorder({ storage, cipher: nodeCipher, now: () => 0 });
  const signIn = (name, key = KEYS[name]) =>
    recorder.follow(`member ${name}`, { visibility: 'discreet', openUntil: null }, key);
  await signIn('ada');
  await recorder.addZone(HOME, 'home');
  const { zones } = await recorder.addZone(CLINIC, 'chosen');
  const stored = async () =>
    (await Promise.all(['recording', 'locked-zones'].map((key) => storage.getItem(key)))).join();
  return { recorder, signIn, zones, stored };
}

test('zones come back with their member, and meanwhile the device cannot tell them', async () => {
  const { recorder, signIn, zones, stored } = await adasPhone();
  const secrets = ['member ada', KEYS.ada, String(zones[0].cells[0])];
  for (const secret of secrets) expect(await stored()).toContain(secret);
  await recorder.forget();
  for (const secret of secrets) expect(await stored()).not.toContain(secret);

  expect(await signIn('bob')).toMatchObject({ zones: [], homeAsked: false });
  await recorder.addZone(CLINIC, 'home');
  expect(await signIn('ada')).toMatchObject({ zones, homeAsked: true, background: false });
  expect((await signIn('bob')).zones).toHaveLength(1);
});

test('a removed zone does not come back, and a device with no home asks again', async () => {
  const { recorder, signIn, zones } = await adasPhone();
  await recorder.forget();
  await signIn('ada');
  for (const zone of zones) await recorder.removeZone(zone);
  await recorder.forget();
  expect(await signIn('ada')).toMatchObject({ zones: [], homeAsked: false });
});

test('a device whose zones no longer open asks for home again', async () => {
  const { recorder, signIn } = await adasPhone();
  await recorder.forget();
  expect(await signIn('ada', 'c'.repeat(64))).toMatchObject({ zones: [], homeAsked: false });
});
