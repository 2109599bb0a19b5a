import { once } from 'node:events';
import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { offset } from '#core/geo.ts';
import { LIMITS, RATES } from '#core/limits.ts';
import { ABOUT } from '#core/profile/about.ts';
import { HOUR, toInstant } from '#core/time.ts';
import { host, say } from '#dev/testing/acts.ts';
import { startMachine } from '#dev/testing/machine.ts';
import { plainPhoto } from '#dev/testing/members.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { PARIS } from '#dev/testing/world.ts';

const MOST_MB = 512;
/** Node cannot start under `ulimit`, so its heap is capped and its true peak is read as it exits. */
const NODE_OPTIONS = `--max-old-space-size=${MOST_MB / 2} --import=data:text/javascript,${encodeURIComponent(
  "process.on('exit', () => console.error(`peak ${process.resourceUsage().maxRSS} KB`))",
)}`;

let machine, server, member, moment;
beforeAll(async () => {
  machine = await startMachine({ env: { NODE_OPTIONS }, postgres: process.env.TEST_DATABASE_URL });
  server = await machine.serve();
  member = await server.member();
  moment = await host(member, Date.now() + HOUR);
});
afterAll(() => machine[Symbol.asyncDispose]());

const refusalOf = (call) =>
  call.then(
    () => null,
    ({ status, body }) => ({ status, ...body }),
  );
const upload = (bytes) => member.call('POST /me/photos', { file: { bytes, type: 'image/jpeg' } });

/** Promises a body and never finishes it, so an answer shows that the server did not wait for it. */
async function answerToUnfinished(path, headers, bytes = 0) {
  const sending = request(server.url + path, { method: 'POST', headers }).on(
    'error',
    () => undefined,
  );
  sending.flushHeaders();
  sending.write(Buffer.alloc(bytes, ' '));
  const [{ statusCode }] = await once(sending, 'response');
  sending.destroy();
  return statusCode;
}

test('a body past its limit is refused before it has arrived, whether or not it declares its length', async () => {
  const authorization = `Bearer ${member.token}`;
  for (const [path, type, most] of [
    ['/api/pings', 'application/json', LIMITS.jsonBytes],
    ['/api/me/photos', 'image/jpeg', LIMITS.photo.bytes],
  ]) {
    const headers = { authorization, 'content-type': type };
    expect(await answerToUnfinished(path, { ...headers, 'content-length': 2 ** 33 })).toBe(413);
    expect(await answerToUnfinished(path, headers, most + 1)).toBe(413);
    expect(await answerToUnfinished(path, { 'content-type': type, 'content-length': most })).toBe(
      401,
    );
  }
});

async function pngClaiming(width, height) {
  const png = await sharp(await plainPhoto())
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a picture past 70 megapixels is refused unread, and three of just 70 are taken at once', async () => {
  for (const bytes of [await pngClaiming(60_000, 60_000), await pngClaiming(10_000, 7001)]) {
    expect(await refusalOf(upload(bytes))).toMatchObject({
      status: 413,
      code: 'photo_too_many_pixels',
    });
  }
  // A progressive JPEG cannot be read a strip at a time.
  const create = { width: 10_000, height: 7000, channels: 3, background: 'teal' };
  const largest = await sharp({ create }).jpeg({ progressive: true }).toBuffer();
  await Promise.all([largest, largest, largest].map(upload));
});

test('a text or a list past its limit is refused by name, and nothing is stored', async () => {
  const family = '👩‍👩‍👧‍👦';
  const profile = (body) =>
    member.call('PUT /me/profile', { body: { firstName: 'Alex', ...body } });
  const edit = (body) => member.call('PATCH /moments/:id', { params: moment, body });
  const reporter = await server.member();
  const writers = {
    title: (title) => edit({ title }),
    description: (description) => edit({ description }),
    placeName: (placeName) => edit({ placeName }),
    message: (body) => say(member, moment.threadId, body),
    note: (note) =>
      reporter.call('POST /moments/:id/report', {
        params: moment,
        body: { reason: 'other', note },
      }),
  };
  const limits = { ...LIMITS.text };
  for (const [name, { kind, most }] of Object.entries(ABOUT)) {
    if (kind !== 'name' && kind !== 'text') continue;
    limits[name] = most;
    writers[name] = (text) => profile({ [name]: text });
  }
  for (const [name, most] of Object.entries(limits)) {
    await writers[name](family.repeat(most));
    for (const text of [family.repeat(most + 1), `e${'\u0301'.repeat(20_000)}`]) {
      expect(Object.values((await refusalOf(writers[name](text))).fields)).toEqual(['too_long']);
    }
  }
  expect(await member.call('GET /me')).toMatchObject({ bio: family.repeat(ABOUT.bio.most) });

  const pings = Array(LIMITS.pingBatch + 1).fill({ ...PARIS, recordedAt: toInstant(Date.now()) });
  expect(await refusalOf(member.call('POST /pings', { body: { pings } }))).toMatchObject({
    fields: { pings: 'too_many' },
  });
  expect(await member.call('GET /me/privacy')).toMatchObject({ pings: 0 });
});

const USES = {
  moments: (user) => host(user, Date.now() + HOUR),
  async joins(user) {
    await user.call('POST /moments/:id/join', { params: moment });
    await user.call('POST /moments/:id/leave', { params: moment });
  },
  reports: (user, n) =>
    user.call('POST /moments/:id/report', {
      params: moment,
      body: { reason: 'other', note: `${n}` },
    }),
  mapSquares: (user, n) => user.call('GET /map', { query: offset(PARIS, n * -6000, 0) }),
  exports: (user) => user.call('GET /me/export'),
};

test.each(Object.entries(USES))(
  'the daily limit on %s holds exactly, and is named',
  async (limit, use) => {
    const user = await server.member();
    const { most } = RATES[limit];
    for (let n = 0; n < most; n++) await use(user, n);
    expect(await refusalOf(use(user, most))).toMatchObject({ status: 429, limit });
  },
);

test('a frame past 16 KiB, or a socket past the tenth, is closed', async () => {
  const user = await server.member();
  const sockets = [];
  for (let n = 0; n < LIMITS.socket.perMember; n++) {
    sockets.push(await openSocket(server.url, user));
    await sockets[n].subscribe(`user:${user.id}`);
  }
  sockets.push(await openSocket(server.url, user));
  expect(await Promise.race(sockets.map(({ closed }) => closed))).toMatchObject({
    reason: 'too_many_sockets',
  });

  const { socket, closed } = await openSocket(server.url, member);
  socket.send(' '.repeat(LIMITS.socket.frameBytes + 1));
  expect(await closed).toMatchObject({ code: 1009 });
});

test('through all of that the server stayed up, and under 512 MB', async () => {
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  const { stderr } = await server.stop();
  const peaksMb = [...stderr.matchAll(/peak (\d+) KB/g)].map(([, kb]) => kb / 1024);
  expect(peaksMb).not.toEqual([]);
  expect(Math.max(...peaksMb)).toBeLessThan(MOST_MB);
});
