import { execFileSync } from 'node:child_process';
import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Agent, createServer } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { isPushService, webPushSender } from './web-push.ts';

// web-push speaks only HTTPS.
const pem = execFileSync(
  'openssl',
  'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=mock -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  ),
  { stdio: 'pipe' },
);

let requests, status;
const service = createServer({ key: pem, cert: pem }, async (request, response) => {
  requests.push({ headers: request.headers, body: await buffer(request) });
  if (status) response.writeHead(status).end();
});
beforeAll(() => once(service.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => void ([requests, status] = [[], 201]));
afterAll(() => service.close().closeAllConnections());

const browser = createECDH('prime256v1');
const [p256dh, auth] = [browser.generateKeys(), randomBytes(16)];

/** As a browser does, by RFC 8291. */
function decrypt(body) {
  const [salt, sender] = [body.subarray(0, 16), body.subarray(21, 86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), p256dh, sender]);
  const secret = hkdfSync('sha256', browser.computeSecret(sender), auth, info, 32);
  const derive = (use, length) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${use}\0`, length));
  const cipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  return JSON.parse(cipher.update(body.subarray(86, -17)));
}

const options = {
  secret: 's'.repeat(32),
  contact: 'mailto:town@example.org',
  agent: new Agent({ ca: pem }),
};
const allows = ({ hostname }) => hostname === '127.0.0.1';
const content = { title: 'Léa', body: 'Un café ?', data: { kind: 'message', id: 't1' }, badge: 2 };
const push = (key = p256dh) => ({
  ...content,
  ttlSeconds: 600,
  to: JSON.stringify({
    endpoint: `https://127.0.0.1:${service.address().port}/device`,
    keys: { p256dh: key.toString('base64url'), auth: auth.toString('base64url') },
  }),
});

test("a browser can read its push, which has a bounded life and the server's lasting key", async () => {
  expect(await webPushSender({ ...options, allows }).send(push())).toEqual({ status: 'sent' });
  const [{ headers, body }] = requests;
  expect(decrypt(body)).toEqual({ ...content, path: '/chats/t1' });
  expect(headers).toMatchObject({ ttl: '600', urgency: 'high' });
  expect(headers.authorization).toContain(`k=${webPushSender(options).publicKey}`);
});

test.each([
  [404, 'invalid'],
  [410, 'invalid'],
  [429, 'retry'],
  [503, 'retry'],
  [403, 'failed'],
])('an answer of %i is reported as %s', async (answer, expected) => {
  status = answer;
  expect(await webPushSender({ ...options, allows }).send(push())).toMatchObject({
    status: expected,
  });
});

test('nothing is posted for an unknown push service, or for a key that is no key', async () => {
  const invalid = { status: 'invalid' };
  expect(await webPushSender(options).send(push())).toEqual(invalid);
  expect(await webPushSender({ ...options, allows }).send(push(Buffer.alloc(65, 4)))).toEqual(
    invalid,
  );
  expect(requests).toEqual([]);
});

test('a service that never answers is given up on, to be tried again', async () => {
  status = null;
  const sender = webPushSender({ ...options, allows, timeoutMs: 100 });
  expect(await sender.send(push())).toMatchObject({ status: 'retry' });
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=a', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com:8443/a', false],
  ['https://fcm.googleapis.com.example/a', false],
  ['https://fcm.googleapis.com@town.example/a', false],
])('%s counts as a push service: %s', (endpoint, expected) => {
  expect(isPushService(new URL(endpoint))).toBe(expected);
});
