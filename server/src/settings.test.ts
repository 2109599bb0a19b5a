import { readFileSync } from 'node:fs';
import { readSettings, SETTING_NAMES } from './settings.ts';

test('lists and addresses are read as people type them', () => {
  expect(
    readSettings({
      PUBLIC_URL: ' https://Town.example.org/ ',
      SMS_COUNTRIES: 'fr, ch',
      TRUST_PROXY: 'loopback 10.0.0.0/24',
      LOG_LEVEL: 'WARN',
      TOWN_CENTRE: '47.218° N, 1.553° W',
    }),
  ).toMatchObject({
    PUBLIC_URL: 'https://town.example.org',
    SMS_COUNTRIES: ['FR', 'CH'],
    TRUST_PROXY: ['loopback', '10.0.0.0/24'],
    LOG_LEVEL: 'warn',
    TOWN_CENTRE: { lat: 47.218, lng: -1.553 },
  });
});

test.each([
  ['PORT', '70000'],
  ['SMS_DAILY_BUDGET', '1.000'],
  ['PUBLIC_URL', 'town.example.org'],
  ['PUBLIC_URL', 'https://example.org/town'],
  ['DATABASE_URL', 'mysql://localhost/town'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['MAIL_FROM', 'Our Town'],
  ['SMS_COUNTRIES', 'France'],
  ['TRUST_PROXY', 'true'],
  ['TOWN_CENTRE', 'Nantes'],
  ['BACKUP_DAYS', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name} must `);
});

test('every problem is named at once, and no value is repeated', () => {
  const read = () => readSettings({ SECRET: 'hunter2', TWILIO_AUTH_TOKEN: 'hunter2' });
  expect(read).toThrow(
    /SECRET must.*\nTWILIO_ACCOUNT_SID is needed.*\nTWILIO_FROM.*\nSMS_COUNTRIES/,
  );
  expect(read).not.toThrow('hunter2');
});

test('the manual lists every setting', () => {
  const manual = readFileSync(new URL('../../docs/hosting.md', import.meta.url), 'utf8');
  expect(SETTING_NAMES.filter((name) => !manual.includes(`| \`${name}\``))).toEqual([]);
});
