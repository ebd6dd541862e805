import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Time-ordered, so that new rows land at the end of their index. */
export function newId(): string {
  return v7();
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Secrets are stored hashed: a copy of the database opens no account. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
