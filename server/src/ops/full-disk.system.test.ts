import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '#core/time.ts';
import { addPhoto, host, said, say } from '#dev/testing/acts.ts';
import { startMachine } from '#dev/testing/machine.ts';
import { WITH_OWN_MOUNTS } from '#dev/testing/programs.ts';
import { ROOT } from '../../../bin/paths.js';

const DISK_BYTES = 32 * 2 ** 20;
const ON_A_SMALL_DISK = `mkdir data && mount -t tmpfs -o size=${DISK_BYTES} tmpfs data && exec "$0" "$@"`;

test('a full disk refuses writes and says why, still serves reads, and recovers by itself', async () => {
  await using machine = await startMachine({
    command: [
      ...WITH_OWN_MOUNTS,
      'sh',
      '-c',
      ON_A_SMALL_DISK,
      process.execPath,
      join(ROOT, 'bin/proximity.js'),
    ],
  });
  const node = await machine.serve();
  const ana = await node.member();
  const { threadId } = await host(ana, Date.now() + HOUR);
  await say(ana, threadId, 'Before');

  const filler = `/proc/${node.pid}/cwd/data/filler`;
  await expect(writeFile(filler, Buffer.alloc(DISK_BYTES))).rejects.toThrow('ENOSPC');
  const full = { status: 507, code: 'storage_full' };
  await expect(say(ana, threadId, 'During')).rejects.toMatchObject(full);
  await expect(addPhoto(ana)).rejects.toMatchObject(full);
  expect(await said(ana, threadId)).toEqual(['Before']);

  await rm(filler);
  await say(ana, threadId, 'After');
  await addPhoto(ana);
  expect(await said(ana, threadId)).toEqual(['Before', 'After']);
  expect((await ana.call('GET /me')).photos).toHaveLength(2);
});
