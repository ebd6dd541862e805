import { randomInt } from 'node:crypto';
import { type Language, limits } from '@doorstep/contract';
import en from '../../../locales/en/accounts.json' with { type: 'json' };
import fr from '../../../locales/fr/accounts.json' with { type: 'json' };
import { HOUR, MINUTE } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { hashSecret, newSecret } from '../../platform/ids';
import { invalidField, Refusal } from '../../platform/refusal';
import { defineTexts } from '../../platform/texts';
import { type AttemptLimit, openAttempts } from './attempts';
import { findUserByEmail, normaliseEmail } from './users';

const t = defineTexts({ en, fr });

type Link = Tables['mailedLinks'];
export type Purpose = Link['purpose'];

/** The link's token, or the address with the code that came with it. */
export interface Proof {
  token?: string | null;
  email?: string;
  code?: string | null;
}

const PAGES: Record<Purpose, string> = {
  sign_in: '/link',
  sign_up: '/link',
  password: '/password',
  recovery: '/password',
  confirm: '/confirm',
};

const MAILED_LINKS: AttemptLimit = {
  name: 'link',
  most: limits.linksPerHour,
  windowMs: HOUR,
  refusal: 'too_many_attempts',
};

// Eight digits: at 50 guesses an hour, six would fall within a few years.
const CODE_DIGITS = 8;

/** The host has to pass it on by hand, which takes longer than a mail. */
export const RECOVERY_LIFE_HOURS = 24;

async function storeLink(
  ctx: Context,
  tx: Tx,
  link: Omit<Link, 'id' | 'guesses'>,
): Promise<string> {
  const token = newSecret();
  await tx
    .insertInto('mailedLinks')
    .values({ ...link, id: hashSecret(token), guesses: 0 })
    .execute();
  // A browser keeps the fragment to itself, so no proxy can log it.
  return `${ctx.publicUrl}${PAGES[link.purpose]}#token=${token}`;
}

export async function mailLink(
  ctx: Context,
  address: string,
  asked: Exclude<Purpose, 'recovery'>,
  language: Language,
  invitation?: string | null,
): Promise<void> {
  if (!ctx.mail.enabled) throw new Refusal('mail_unavailable');
  const email = normaliseEmail(address);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const now = ctx.clock.now();
  const expiresAt = now + limits.linkLifeMs;
  await ctx.transaction(async tx => {
    await (await openAttempts(tx, MAILED_LINKS, email, now)).count();
    const taken = asked === 'sign_up' && (await findUserByEmail(tx, email));
    const wording = taken ? 'taken' : asked;
    const link = await storeLink(ctx, tx, {
      email,
      purpose: asked,
      codeHash: hashSecret(code),
      expiresAt,
    });
    const next = invitation
      ? `&next=${encodeURIComponent(`/join?code=${invitation}`)}`
      : '';
    const text = [
      t(language, `${wording}.body`, { link: link + next, code }),
      t(language, 'ending', { minutes: limits.linkLifeMs / MINUTE }),
    ].join('\n\n');
    const subject = t(language, `${wording}.subject`);
    await ctx.mail.enqueue(tx, [
      { to: email, subject, text, lane: 'link', expiresAt },
    ]);
  });
}

/** A link that sets a new password, for the host to hand over. */
export function createRecoveryLink(
  ctx: Context,
  email: string,
): Promise<string> {
  return ctx.transaction(tx =>
    storeLink(ctx, tx, {
      email: normaliseEmail(email),
      purpose: 'recovery',
      codeHash: null,
      expiresAt: ctx.clock.now() + RECOVERY_LIFE_HOURS * HOUR,
    }),
  );
}

async function matchingLink(
  ctx: Context,
  tx: Tx,
  { token, email, code }: Proof,
  purposes: Purpose[],
): Promise<Link | undefined> {
  const live = tx
    .updateTable('mailedLinks')
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', ctx.clock.now())
    .set(eb => ({ guesses: eb('guesses', '+', 1) }))
    .returningAll();
  if (token) return live.where('id', '=', hashSecret(token)).executeTakeFirst();
  if (!code) throw invalidField('code', 'required');
  if (!email) throw invalidField('email', 'required');
  // Wrong guesses use up the code and not the link, which nobody can guess.
  const links = await live
    .where('email', '=', normaliseEmail(email))
    .where('guesses', '<', limits.mailCodeGuesses)
    .execute();
  const codeHash = hashSecret(code.normalize('NFKC').replace(/\D/g, ''));
  return links.find(link => link.codeHash === codeHash);
}

/** Spends a link. A refusal is returned, so that the guess is committed. */
export async function spendLink(
  ctx: Context,
  tx: Tx,
  proof: Proof,
  purposes: Purpose[],
): Promise<Link | Refusal> {
  const link = await matchingLink(ctx, tx, proof, purposes);
  if (!link) {
    return new Refusal(proof.token ? 'link_invalid' : 'mail_code_invalid');
  }
  await tx.deleteFrom('mailedLinks').where('id', '=', link.id).execute();
  return link;
}

export async function discardLinks(tx: Tx, email: string): Promise<void> {
  await tx.deleteFrom('mailedLinks').where('email', '=', email).execute();
}
