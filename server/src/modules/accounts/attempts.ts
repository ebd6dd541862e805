// Attempts are counted in the database, so that a limit holds on every server
// and across restarts.
import { MINUTE, secondsUntil } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/database';
import { hashSecret } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';

export interface AttemptLimit {
  name: string;
  most: number;
  windowMs: number;
  /** How long reaching it bars more. By default, until the window has room. */
  lockMs?: number;
  refusal: 'too_many_attempts' | 'locked';
}

export interface Attempts {
  /** Return the refusal rather than throw it, or this is rolled back. */
  count(): Promise<void>;
}

// Hashed, so that the table holds no address.
function keyOf({ name }: AttemptLimit, subject: string): string {
  return hashSecret(`${name} ${subject}`);
}

function refuseIfBarred(
  limit: AttemptLimit,
  times: number[],
  now: number,
): void {
  if (times.length < limit.most) return;
  const until = limit.lockMs
    ? Math.max(...times) + limit.lockMs
    : Math.min(...times) + limit.windowMs;
  if (until <= now) return;
  throw new Refusal(limit.refusal, {
    values: { minutes: Math.ceil((until - now) / MINUTE) },
    retryAfter: secondsUntil(until, now),
  });
}

/** A cheap early refusal. Only `openAttempts` holds against parallel calls. */
export async function checkAttempts(
  db: Db,
  limit: AttemptLimit,
  subject: string,
  now: number,
): Promise<void> {
  const row = await db
    .selectFrom('attempts')
    .select('times')
    .where('key', '=', keyOf(limit, subject))
    .executeTakeFirst();
  if (row) refuseIfBarred(limit, JSON.parse(row.times), now);
}

/** Refuses if the limit is reached. Others wait until the transaction ends. */
export async function openAttempts(
  tx: Tx,
  limit: AttemptLimit,
  subject: string,
  now: number,
): Promise<Attempts> {
  const key = keyOf(limit, subject);
  const row = await tx
    .insertInto('attempts')
    .values({ key, times: '[]', expiresAt: now })
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet(eb => ({ times: eb.ref('attempts.times') })),
    )
    .returning('times')
    .executeTakeFirstOrThrow();
  const times: number[] = JSON.parse(row.times);
  refuseIfBarred(limit, times, now);
  return {
    async count() {
      const recent = times.filter(time => time > now - limit.windowMs);
      await tx
        .updateTable('attempts')
        .set({
          times: JSON.stringify([...recent, now].slice(-limit.most)),
          expiresAt: now + limit.windowMs,
        })
        .where('key', '=', key)
        .execute();
    },
  };
}

export async function forgetAttempts(
  tx: Tx,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await tx
    .deleteFrom('attempts')
    .where('key', '=', keyOf(limit, subject))
    .execute();
}
