import { join } from 'node:path';
import { diskPhotoStore } from '#server/adapters/disk-photos.ts';
import { createPushSender } from '#server/adapters/push.ts';
import { s3PhotoStore } from '#server/adapters/s3-photos.ts';
import { smtpSender } from '#server/adapters/smtp.ts';
import { twilioSender } from '#server/adapters/twilio.ts';
import { OperatorError } from '#server/operator-error.ts';
import { loadSecret } from '#server/secret.ts';
import { contactOf, type Settings } from '#server/settings.ts';

export function mailOf({ SMTP_URL, MAIL_FROM }: Settings) {
  if (SMTP_URL && MAIL_FROM) return smtpSender(SMTP_URL, MAIL_FROM);
  const missing = [!SMTP_URL && 'SMTP_URL', !MAIL_FROM && 'MAIL_FROM'].filter(Boolean);
  throw new OperatorError(
    `Members sign in with a code sent by e-mail, so set ${missing.join(' and ')} in .env or the environment. "proximity init" writes that file.`,
  );
}

export function smsOf(settings: Settings) {
  const { TWILIO_ACCOUNT_SID: sid, TWILIO_AUTH_TOKEN: token, TWILIO_FROM: from } = settings;
  if (!sid || !token || !from) return undefined;
  return twilioSender({ url: settings.TWILIO_URL, sid, token, from });
}

export const pushOf = (settings: Settings) =>
  createPushSender({
    secret: loadSecret(settings),
    contact: `mailto:${contactOf(settings)}`,
    expoAccessToken: settings.EXPO_ACCESS_TOKEN,
  });

export function photoStoreOf(settings: Settings) {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  const { S3_URL: url, S3_REGION: region } = settings;
  return url && accessKeyId && secretAccessKey
    ? s3PhotoStore({ url, region, accessKeyId, secretAccessKey })
    : diskPhotoStore(join(settings.DATA_DIR, 'photos'));
}
