import { resolve } from 'node:path';
import { HostError } from './host-error';

export type Environment = Record<string, string | undefined>;

export interface S3Settings {
  /** The bucket's address, such as https://s3.example.org/doorstep. */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

export interface Settings {
  dataDir: string;
  filesDir: string;
  databaseUrl: string | null;
  databaseConnections: number;
  s3: S3Settings | null;
  smtpUrl: string | null;
  mailFrom: string;
  /** Without a final slash. Modules read `ctx.publicUrl`. */
  publicUrl: string | null;
  /** The one other host that the web app may call. */
  sentryOrigin: string | null;
  logLevel: string;
  messagesPerMinute: number;
  requestsPerDay: number;
  repliesPerDay: number;
  threadsPerDay: number;
  referentThreadsPerDay: number;
  uploadMegabytesPerDay: number;
}

export const SQLITE_FILE = 'doorstep.sqlite';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function text(env: Environment, name: string): string | null {
  return env[name]?.trim() || null;
}

function required(env: Environment, name: string, because: string): string {
  const value = text(env, name);
  if (!value) throw new HostError(`${name} must be set when ${because} is.`);
  return value;
}

function count(env: Environment, name: string, fallback: number): number {
  const value = text(env, name);
  if (value === null) return fallback;
  if (!/^[1-9]\d{0,8}$/.test(value)) {
    throw new HostError(
      `${name} must be a whole number from 1 to 999999999, not "${value}".`,
    );
  }
  return Number(value);
}

// The value is never quoted back, as it may hold a password.
function address(
  env: Environment,
  name: string,
  schemes: string[],
): string | null {
  const value = text(env, name);
  if (value === null) return null;
  const known = schemes.some(scheme => value.startsWith(`${scheme}://`));
  if (!known || !URL.canParse(value)) {
    const starts = schemes.map(scheme => `${scheme}://`).join(' or ');
    throw new HostError(
      `${name} must be an address that starts with ${starts}, with special characters in a password percent-encoded.`,
    );
  }
  return value;
}

function publicOrigin(env: Environment): string | null {
  const value = address(env, 'PUBLIC_URL', ['https', 'http']);
  if (value === null) return null;
  const { origin, href } = new URL(value);
  if (href !== `${origin}/`) {
    throw new HostError(
      `PUBLIC_URL must have no path: Doorstep needs a host name of its own, such as ${origin}.`,
    );
  }
  return origin;
}

function s3(env: Environment): S3Settings | null {
  const url = address(env, 'S3_URL', ['https', 'http']);
  if (url === null) return null;
  if (text(env, 'FILES_DIR')) {
    throw new HostError('Set either S3_URL or FILES_DIR, not both.');
  }
  return {
    url: url.replace(/\/+$/, ''),
    accessKeyId: required(env, 'S3_ACCESS_KEY_ID', 'S3_URL'),
    secretAccessKey: required(env, 'S3_SECRET_ACCESS_KEY', 'S3_URL'),
    region: text(env, 'S3_REGION') ?? 'us-east-1',
  };
}

function mailFrom(env: Environment, publicUrl: string | null): string {
  const value = text(env, 'MAIL_FROM');
  if (value === null) {
    const host = publicUrl ? new URL(publicUrl).hostname : 'localhost';
    return `Doorstep <doorstep@${host}>`;
  }
  if (!/^[^\r\n]+@[^\r\n]+$/.test(value)) {
    throw new HostError(
      'MAIL_FROM must be an address, such as "Doorstep <doorstep@example.org>".',
    );
  }
  return value;
}

function logLevel(env: Environment): string {
  const value = text(env, 'LOG_LEVEL')?.toLowerCase() ?? 'info';
  if (!LOG_LEVELS.includes(value)) {
    throw new HostError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
  }
  return value;
}

export function readSettings(env: Environment, dataDir: string): Settings {
  const publicUrl = publicOrigin(env);
  const sentryDsn = address(env, 'EXPO_PUBLIC_SENTRY_DSN', ['https', 'http']);
  return {
    dataDir: resolve(dataDir),
    filesDir: resolve(text(env, 'FILES_DIR') ?? resolve(dataDir, 'files')),
    databaseUrl: address(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    databaseConnections: count(env, 'DATABASE_CONNECTIONS', 10),
    s3: s3(env),
    smtpUrl: address(env, 'SMTP_URL', ['smtp', 'smtps']),
    mailFrom: mailFrom(env, publicUrl),
    publicUrl,
    sentryOrigin: sentryDsn && new URL(sentryDsn).origin,
    logLevel: logLevel(env),
    messagesPerMinute: count(env, 'MESSAGES_PER_MINUTE', 120),
    requestsPerDay: count(env, 'REQUESTS_PER_DAY', 20),
    repliesPerDay: count(env, 'REPLIES_PER_DAY', 300),
    threadsPerDay: count(env, 'THREADS_PER_DAY', 100),
    referentThreadsPerDay: count(env, 'REFERENT_THREADS_PER_DAY', 1000),
    uploadMegabytesPerDay: count(env, 'UPLOAD_MEGABYTES_PER_DAY', 1024),
  };
}
