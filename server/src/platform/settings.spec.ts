import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, data stays in its folder and the limits are the usual ones', () => {
  expect(readSettings({ SMTP_URL: ' ' }, '/srv/doorstep')).toMatchObject({
    filesDir: '/srv/doorstep/files',
    databaseUrl: null,
    smtpUrl: null,
    messagesPerMinute: 120,
  });
});

test('mail comes from the public host by default', () => {
  const { mailFrom } = readSettings(
    { PUBLIC_URL: 'https://Doorstep.example.org/' },
    '.',
  );
  expect(mailFrom).toBe('Doorstep <doorstep@doorstep.example.org>');
});

test.each([
  [{ MESSAGES_PER_MINUTE: '0' }, 'MESSAGES_PER_MINUTE must be a whole number'],
  [{ REQUESTS_PER_DAY: '1,000' }, 'REQUESTS_PER_DAY must be a whole number'],
  [
    { DATABASE_URL: 'mysql://root:hunter2@db/doorstep' },
    'DATABASE_URL must be an address that starts with postgres://',
  ],
  [{ SMTP_URL: 'smtp://me:hunter2#@mail' }, 'percent-encoded'],
  [{ PUBLIC_URL: 'doorstep.example.org' }, 'PUBLIC_URL must be an address'],
  [
    { PUBLIC_URL: 'https://example.org/doorstep' },
    'PUBLIC_URL must have no path',
  ],
  [
    { S3_URL: 'https://s3.example.org/bucket' },
    'S3_ACCESS_KEY_ID must be set when S3_URL is',
  ],
  [
    { S3_URL: 'https://s3.example.org/bucket', FILES_DIR: '/files' },
    'not both',
  ],
  [{ MAIL_FROM: 'a@b\nBcc: c@d' }, 'MAIL_FROM must be an address'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be one of'],
])('a bad setting is named, and its password is not (%#)', (env, message) => {
  expect(() => readSettings(env, '.')).toThrow(message);
  expect(() => readSettings(env, '.')).not.toThrow('hunter2');
});
