import { startMailServer } from '#dev/testing/mail-server.ts';
import { encryptionFor, smtpSender } from './smtp.ts';

const FROM = 'Our Town <town@example.org>';
const mail = { to: 'ana@example.org', subject: 'Your code', text: 'It is 12345678.' };

const refusing = (responseCode, message) => (_address, _session, done) =>
  done(Object.assign(new Error(message), { responseCode }));

test('a mail arrives, after STARTTLS and with the password of the URL', async () => {
  await using server = await startMailServer({
    authOptional: false,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss#1' ? done(null, { user: username }) : done(new Error('Wrong password')),
  });
  const signedInWith = (password) =>
    smtpSender(server.url.replace('//', `//me:${password}@`), FROM);

  expect(await signedInWith('p%40ss%231').send(mail)).toBe('sent');
  expect(server.received).toMatchObject([
    { to: [mail.to], encrypted: true, head: expect.stringContaining(`From: ${FROM}`) },
  ]);
  expect(server.codeSentTo(mail.to)).toBe('12345678');
  await expect(signedInWith('guess').check()).rejects.toThrow('Wrong password');
});

test('mail leaves the machine encrypted unless the operator says otherwise', () => {
  const remote = 'smtp://mail.example.org:587';
  expect(encryptionFor(new URL(remote))).toEqual({ requireTLS: true });
  expect(encryptionFor(new URL('smtp://127.0.0.1.example.org'))).toEqual({ requireTLS: true });
  expect(encryptionFor(new URL(`${remote}?requireTLS=false`))).toEqual({ requireTLS: false });
});

test("a member's text adds no header and no recipient", async () => {
  await using server = await startMailServer();
  const sender = smtpSender(server.url, FROM);

  await sender.send({ ...mail, subject: 'Coffee\r\nBcc: eve@example.org' });
  await sender.send({ ...mail, to: 'ana@example.org, eve@example.org' });
  expect(server.received[0].head).toMatch(/^Subject: Coffee Bcc/m);
  expect(server.received.flatMap(({ to }) => to)).not.toContain('eve@example.org');
});

test('an unknown mailbox is refused for good', async () => {
  await using server = await startMailServer({ onRcptTo: refusing(550, '5.1.1 No such user') });
  expect(await smtpSender(server.url, FROM).send(mail)).toBe('refused');
});

test.each([
  ['greylisting', 'onRcptTo', 451, 'Try later'],
  ['a relay that does not know us', 'onRcptTo', 554, '5.7.1 Relay access denied'],
  ['a sender that is not allowed', 'onMailFrom', 550, 'Not your domain'],
])('%s is not blamed on the recipient', async (_case, step, code, message) => {
  await using server = await startMailServer({ [step]: refusing(code, message) });
  await expect(smtpSender(server.url, FROM).send(mail)).rejects.toThrow(message);
});
