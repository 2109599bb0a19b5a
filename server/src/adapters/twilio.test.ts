import { startHttpMock } from '#dev/testing/http-mock.ts';
import { twilioSender } from './twilio.ts';

const sms = { to: '+33612345678', text: 'Code : 12345678 & à bientôt' };
const senderAt = ({ url }, from = '+15005550006') =>
  twilioSender({ url, sid: 'AC123', token: 'key', from });
const queued = () => [201, { sid: 'SM1', status: 'queued' }];
const formOf = ({ requests }) => Object.fromEntries(new URLSearchParams(requests[0].body));

test('a text is a form with Basic auth, and lives no longer than its code', async () => {
  using twilio = await startHttpMock(queued);

  expect(await senderAt(twilio).send(sms)).toBe('sent');
  expect(twilio.requests).toMatchObject([
    {
      method: 'POST',
      url: '/2010-04-01/Accounts/AC123/Messages.json',
      headers: { authorization: 'Basic QUMxMjM6a2V5' },
    },
  ]);
  expect(formOf(twilio)).toEqual({
    To: sms.to,
    Body: sms.text,
    From: '+15005550006',
    ValidityPeriod: '600',
  });
});

test('a messaging service takes the place of the sender', async () => {
  using twilio = await startHttpMock(queued);
  const service = `MG${'a'.repeat(32)}`;

  await senderAt(twilio, service).send(sms);
  expect(formOf(twilio).MessagingServiceSid).toBe(service);
  expect(formOf(twilio)).not.toHaveProperty('From');
});

test.each([21211, 21614, 21612, 21610])('error %d blames the number', async (code) => {
  using twilio = await startHttpMock(() => [400, { code, message: 'No.' }]);
  expect(await senderAt(twilio).send(sms)).toBe('refused');
});

test.each([
  [400, { code: 21408, message: `Region off for ${sms.to}` }, '21408: Region off for (number)'],
  [502, '<html>', '502: Bad Gateway'],
])('a %d of our own making throws, once and without the number', async (status, body, message) => {
  using twilio = await startHttpMock(() => [status, body]);
  await expect(senderAt(twilio).send(sms)).rejects.toThrow(`Twilio answered ${message}`);
  expect(twilio.requests).toHaveLength(1);
});
