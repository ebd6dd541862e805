import { limits } from '@doorstep/contract';
import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from '../../platform/clock';
import { type Context, perServer } from '../../platform/context';
import { compiledOnce } from '../../platform/database/compiled';
import type { Tx } from '../../platform/database/database';
import { mergedRead } from '../../platform/database/together';
import type { Session } from '../../platform/http/handlers';
import { hashSecret, newSecret } from '../../platform/ids';

/** Bounds the harm if the event that ends a session is ever lost. */
const REMEMBER_MS = MINUTE;

const memoryOf = perServer(({ bus }) => {
  const memory = {
    sessions: new LRUCache<string, Session & { until: number }>({
      max: 50_000,
    }),
    // Tells a look-up that a session may have ended while it was reading.
    endings: 0,
  };
  bus.on('sessionsEnded', ({ sessionIds }) => {
    memory.endings++;
    for (const id of sessionIds) memory.sessions.delete(id);
  });
  bus.on('gap', () => {
    memory.endings++;
    memory.sessions.clear();
  });
  return memory;
});

const findSession = mergedRead(
  compiledOnce((db, ids: string[]) =>
    db
      .selectFrom('sessions')
      .select(['id', 'userId', 'expiresAt'])
      .where('id', 'in', ids),
  ),
  session => session.id,
);

async function readSession(ctx: Context, id: string): Promise<Session | null> {
  const now = ctx.clock.now();
  const [row] = await findSession(ctx.db, id);
  if (!row || row.expiresAt <= now) return null;
  const expiresAt = now + limits.sessionLifeMs;
  if (expiresAt - row.expiresAt > DAY) {
    // Reading goes on when the disk is full; a later call will extend it.
    await ctx.db
      .updateTable('sessions')
      .set({ expiresAt })
      .where('id', '=', id)
      .execute()
      .catch(err => ctx.log.warn({ err }, 'A session was not extended'));
  }
  return { id, userId: row.userId };
}

export async function authenticate(
  ctx: Context,
  token: string,
): Promise<Session | null> {
  const id = hashSecret(token);
  const memory = memoryOf(ctx);
  const now = ctx.clock.now();
  const known = memory.sessions.get(id);
  if (known && now < known.until && ctx.bus.listening) return known;

  const { endings } = memory;
  const session = await readSession(ctx, id);
  if (session && endings === memory.endings) {
    memory.sessions.set(id, { ...session, until: now + REMEMBER_MS });
  }
  return session;
}

/** Returns its token, which is stored nowhere. */
export async function startSession(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<string> {
  const token = newSecret();
  const now = ctx.clock.now();
  await tx
    .insertInto('sessions')
    .values({
      id: hashSecret(token),
      userId,
      pushToken: null,
      createdAt: now,
      expiresAt: now + limits.sessionLifeMs,
    })
    .execute();
  return token;
}

/** Ends all of a person's sessions, or only one, or all except one. */
export async function endSessions(
  ctx: Context,
  tx: Tx,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let query = tx.deleteFrom('sessions').where('userId', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '!=', except);
  const ended = await query.returning('id').execute();
  tx.afterCommit(() => {
    const sessionIds = ended.map(session => session.id);
    ctx.bus.emit('sessionsEnded', { userId, sessionIds });
    return ctx.bus.flush();
  });
}

/** A device has one owner: its token leaves any session that had it before. */
export async function setPushToken(
  tx: Tx,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await tx
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .execute();
  await tx
    .updateTable('sessions')
    .set({ pushToken })
    .where('id', '=', sessionId)
    .execute();
}
