import { limits } from '@doorstep/contract';
import { hash, verify } from '@node-rs/argon2';
import { newSecret } from '../../platform/ids';
import { invalidField } from '../../platform/refusal';
import { Semaphore } from '../../platform/semaphore';
import type { AttemptLimit } from './attempts';

export const WRONG_PASSWORDS: AttemptLimit = {
  name: 'password',
  most: limits.passwordFailures,
  windowMs: limits.passwordFailureWindowMs,
  refusal: 'too_many_attempts',
};

/** OWASP's figures for argon2id, the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Hashing shares Node's four worker threads with files and photos.
const hashers = new Semaphore(2);

let decoyHash: Promise<string> | undefined;

// Keyboards differ in how they compose an accented letter.
function hashPassword(password: string): Promise<string> {
  return hashers.run(() => hash(password.normalize('NFKC'), COST));
}

export async function hashNewPassword(password: string): Promise<string> {
  // The list is large, and most starts of the server never need it.
  const { isCommonPassword } = await import('./common-passwords');
  if (isCommonPassword(password)) {
    throw invalidField('password', 'commonPassword');
  }
  return hashPassword(password);
}

/** Takes as long with no hash, so that its time tells of no account. */
export async function passwordMatches(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  const against =
    passwordHash ?? (await (decoyHash ??= hashPassword(newSecret())));
  return hashers.run(() => verify(against, password.normalize('NFKC')));
}
