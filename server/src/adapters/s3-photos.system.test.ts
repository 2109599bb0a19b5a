import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { eventually } from '#dev/testing/eventually.ts';
import { freePort } from '#dev/testing/free-port.ts';
import { startMachine } from '#dev/testing/machine.ts';
import { findSeaweed } from '#dev/testing/programs.ts';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { s3PhotoStore } from './s3-photos.ts';

const keys = { region: 'us-east-1', accessKeyId: 'town', secretAccessKey: 'only-for-this-test' };
const held = new AsyncDisposableStack();
let url;

beforeAll(async () => {
  const folder = held.use(await scratchFolder()).path;
  const port = await freePort();
  const flags = [
    '-ip=127.0.0.1',
    '-master.peers=none',
    '-master.telemetry=false',
    `-dir=${folder}`,
  ];
  flags.push('-s3', `-s3.port=${port}`, '-s3.port.iceberg=0', '-volume.minFreeSpace=0');
  for (const part of ['master', 'volume', 'filer']) flags.push(`-${part}.port=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3'])
    flags.push(`-${part}.port.grpc=${await freePort()}`);
  for (const part of ['filer', 's3'])
    flags.push(`-${part}.localSocket=${join(folder, `${part}.sock`)}`);

  const seaweed = spawn(await findSeaweed(), ['server', ...flags], {
    stdio: 'ignore',
    env: {
      TMPDIR: folder,
      AWS_ACCESS_KEY_ID: keys.accessKeyId,
      AWS_SECRET_ACCESS_KEY: keys.secretAccessKey,
    },
  });
  held.defer(() => seaweed.kill('SIGKILL') && once(seaweed, 'exit'));

  url = `http://127.0.0.1:${port}/photos`;
  const s3 = new AwsClient({ ...keys, service: 's3', retries: 0 });
  await eventually(async () => expect((await s3.fetch(url, { method: 'PUT' })).status).toBe(200));
});
afterAll(() => held.disposeAsync());

test('a photo can be read until it is deleted, and deleting twice is harmless', async () => {
  const store = s3PhotoStore({ ...keys, url: `${url}/` });
  const bytes = Buffer.from([0xff, 0xd8, 0, 0x80]);

  await store.put('abc.jpg', bytes);
  expect(await store.get('abc.jpg')).toEqual(bytes);
  await store.delete('abc.jpg');
  await store.delete('abc.jpg');
  expect(await store.get('abc.jpg')).toBeNull();
});

test('a wrong key or bucket is an error, not a missing photo', async () => {
  const read = (wrong) => s3PhotoStore({ ...keys, url, ...wrong }).get('abc.jpg');
  await expect(read({ secretAccessKey: 'other' })).rejects.toThrow('403 SignatureDoesNotMatch');
  await expect(read({ url: `${url}-typo` })).rejects.toThrow('404 NoSuchBucket');
});

test('nodes that share no disk serve the same photos, and a backup takes them out', async () => {
  await using machine = await startMachine({
    postgres: process.env.TEST_DATABASE_URL,
    env: { SECRET: 's'.repeat(32) },
  });
  const s3 = {
    S3_URL: url,
    S3_ACCESS_KEY_ID: keys.accessKeyId,
    S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
  };
  const [a, b] = await Promise.all(
    ['a', 'b'].map((DATA_DIR) => machine.serve({ ...s3, DATA_DIR })),
  );
  const { call, token } = await a.member();
  const [photo] = (await call('GET /me')).photos;
  const typeAt = async (node) => {
    const headers = { authorization: `Bearer ${token}` };
    return (await fetch(node.url + photo.url, { headers })).headers.get('content-type');
  };

  expect(await typeAt(b)).toBe('image/jpeg');
  expect(existsSync(join(machine.folder, 'a/photos'))).toBe(false);

  await machine.run(['backup', 'town.backup'], s3);
  await machine.run(['restore', 'town.backup'], { DATABASE_URL: '' });
  expect(await typeAt(await machine.serve({ DATABASE_URL: '' }))).toBe('image/jpeg');
});
