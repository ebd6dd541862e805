import type { Language, User } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { flag } from '../../platform/database/columns';
import { compiledOnce } from '../../platform/database/compiled';
import type { Db, Tx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { mergedRead } from '../../platform/database/together';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';

export type UserRow = Tables['users'] & { email: string };

export interface NewUser {
  email: string;
  emailConfirmed: boolean;
  language: Language;
  passwordHash?: string;
  displayName?: string;
}

export function normaliseEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

/** Returns the new account's id. */
export async function createUser(
  ctx: Context,
  tx: Tx,
  user: NewUser,
): Promise<string> {
  const created = await tx
    .insertInto('users')
    .values({
      id: newId(),
      email: normaliseEmail(user.email),
      emailConfirmed: flag(user.emailConfirmed),
      passwordHash: user.passwordHash ?? null,
      displayName: user.displayName ?? '',
      photoUrl: null,
      language: user.language,
      createdAt: ctx.clock.now(),
      deletedAt: null,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new Refusal('email_taken');
  return created.id;
}

/** In a transaction, the account is locked until it ends. */
function userFinder(
  by: 'id' | 'email',
): (db: Db, value: string) => Promise<UserRow | undefined> {
  const read = mergedRead(
    compiledOnce((db, values: string[]) =>
      db
        .selectFrom('users')
        .selectAll()
        .where(by, 'in', values)
        .where('deletedAt', 'is', null)
        .$if(db.isTransaction, query => query.forNoKeyUpdate())
        .$narrowType<{ email: string }>(),
    ),
    user => user[by],
  );
  return async (db, value) => (await read(db, value))[0];
}

const findById = userFinder('id');
const findByEmail = userFinder('email');

export function findUserByEmail(
  db: Db,
  email: string,
): Promise<UserRow | undefined> {
  return findByEmail(db, normaliseEmail(email));
}

/** The caller's own account, which another device may just have deleted. */
export async function accessAccount(db: Db, userId: string): Promise<UserRow> {
  const user = await findById(db, userId);
  if (!user) throw new Refusal('unauthenticated');
  return user;
}

const readPushTokens = mergedRead(
  compiledOnce((db, userIds: string[]) =>
    db
      .selectFrom('sessions')
      .select(['userId', 'pushToken'])
      .where('userId', 'in', userIds)
      .orderBy('createdAt'),
  ),
  session => session.userId,
);

export async function readUser(db: Db, userId: string): Promise<User> {
  const [user, sessions] = await Promise.all([
    accessAccount(db, userId),
    readPushTokens(db, userId),
  ]);
  return {
    id: user.id,
    email: user.email,
    emailConfirmed: user.emailConfirmed === 1,
    hasPassword: user.passwordHash !== null,
    displayName: user.displayName,
    photoUrl: user.photoUrl,
    language: user.language,
    pushTokens: sessions.flatMap(session => session.pushToken ?? []),
    createdAt: iso(user.createdAt),
  };
}

/** Tells the person's other devices to read their account again. */
export function announceAccount(ctx: Context, tx: Tx, userId: string): void {
  tx.afterCommit(() =>
    ctx.bus.publish([userId], { type: 'changed', topic: 'me' }),
  );
}
