import type { Language, RouteBody, SignedIn } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { Refusal, unlessRefused } from '../../platform/refusal';
import { checkAttempts, forgetAttempts, openAttempts } from './attempts';
import { discardLinks, type Proof, type Purpose, spendLink } from './links';
import { hashNewPassword, passwordMatches, WRONG_PASSWORDS } from './passwords';
import { endSessions, startSession } from './sessions';
import {
  accessAccount,
  announceAccount,
  createUser,
  findUserByEmail,
  normaliseEmail,
  readUser,
  type UserRow,
} from './users';

/** Each of these shows that its holder reads the address's mail. */
const MAILED: Purpose[] = ['sign_in', 'sign_up', 'password'];

async function signedIn(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<SignedIn> {
  const token = await startSession(ctx, tx, userId);
  return { token, user: await readUser(tx, userId) };
}

export async function signUp(
  ctx: Context,
  { email, password, code }: RouteBody<'signUp'>,
  language: Language,
): Promise<SignedIn> {
  const passwordHash = await hashNewPassword(password);
  // The demo only prints its mail, so there the code may be left out.
  const proven = ctx.settings.smtpUrl !== null || (ctx.mail.enabled && !!code);
  const outcome = await ctx.transaction(async tx => {
    const link = proven && (await spendLink(ctx, tx, { email, code }, MAILED));
    if (link instanceof Refusal) return link;
    const user = { email, emailConfirmed: proven, passwordHash, language };
    return signedIn(ctx, tx, await createUser(ctx, tx, user));
  });
  return unlessRefused(outcome);
}

/** Runs `work` on the account if the password is right, and counts it if not. */
async function withPassword<Result>(
  ctx: Context,
  email: string,
  password: string,
  work: (tx: Tx, user: UserRow) => Promise<Result>,
): Promise<Result> {
  await checkAttempts(ctx.db, WRONG_PASSWORDS, email, ctx.clock.now());
  const checked = (await findUserByEmail(ctx.db, email))?.passwordHash ?? null;
  const matches = await passwordMatches(checked, password);
  const outcome = await ctx.transaction(async tx => {
    const now = ctx.clock.now();
    const attempts = await openAttempts(tx, WRONG_PASSWORDS, email, now);
    // The password may have been changed while it was being checked.
    const user = await findUserByEmail(tx, email);
    if (matches && user?.passwordHash === checked) return work(tx, user);
    await attempts.count();
    return new Refusal('wrong_credentials');
  });
  return unlessRefused(outcome);
}

export function signIn(
  ctx: Context,
  { email, password }: RouteBody<'signIn'>,
): Promise<SignedIn> {
  return withPassword(ctx, normaliseEmail(email), password, (tx, user) =>
    signedIn(ctx, tx, user.id),
  );
}

/** Runs `work` on the account that a link opens, creating it if it is new. */
async function withLink(
  ctx: Context,
  proof: Proof,
  purposes: Purpose[],
  language: Language,
  work?: (tx: Tx, user: Pick<UserRow, 'id' | 'email'>) => Promise<void>,
): Promise<SignedIn> {
  const outcome = await ctx.transaction(async tx => {
    const link = await spendLink(ctx, tx, proof, purposes);
    if (link instanceof Refusal) return link;
    const { email, purpose } = link;
    const user = await findUserByEmail(tx, email);
    // Whoever reads this address may not be whoever typed it at sign-up.
    if (user && !user.emailConfirmed && purpose !== 'recovery') {
      throw new Refusal('email_unconfirmed');
    }
    const id =
      user?.id ??
      (await createUser(ctx, tx, { email, emailConfirmed: true, language }));
    await work?.(tx, { id, email });
    return signedIn(ctx, tx, id);
  });
  return unlessRefused(outcome);
}

export function redeemLink(
  ctx: Context,
  proof: Proof,
  language: Language,
): Promise<SignedIn> {
  return withLink(ctx, proof, MAILED, language);
}

async function replacePassword(
  ctx: Context,
  tx: Tx,
  { id, email }: Pick<UserRow, 'id' | 'email'>,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .execute();
  await endSessions(ctx, tx, id, { except: keptSessionId });
  await discardLinks(tx, email);
  await forgetAttempts(tx, WRONG_PASSWORDS, email);
}

export async function resetPassword(
  ctx: Context,
  { password, ...proof }: RouteBody<'resetPassword'>,
  language: Language,
): Promise<SignedIn> {
  const passwordHash = await hashNewPassword(password);
  return withLink(ctx, proof, [...MAILED, 'recovery'], language, (tx, user) =>
    replacePassword(ctx, tx, user, passwordHash),
  );
}

export async function changePassword(
  ctx: Context,
  { userId, sessionId }: { userId: string; sessionId: string },
  { currentPassword, password }: RouteBody<'changePassword'>,
): Promise<void> {
  const { email } = await accessAccount(ctx.db, userId);
  const passwordHash = await hashNewPassword(password);
  await withPassword(ctx, email, currentPassword, (tx, user) =>
    replacePassword(ctx, tx, user, passwordHash, sessionId),
  );
}

/** Takes both the session and the mail, as they may be two people's. */
export async function confirmEmail(
  ctx: Context,
  userId: string,
  proof: Proof,
): Promise<void> {
  const outcome = await ctx.transaction(async tx => {
    const { email } = await accessAccount(tx, userId);
    const link = await spendLink(ctx, tx, { ...proof, email }, ['confirm']);
    if (link instanceof Refusal) return link;
    if (link.email !== email) throw new Refusal('link_invalid');
    await tx
      .updateTable('users')
      .set({ emailConfirmed: 1 })
      .where('id', '=', userId)
      .execute();
    announceAccount(ctx, tx, userId);
  });
  unlessRefused(outcome);
}
