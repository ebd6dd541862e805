import { randomInt } from 'node:crypto';
import {
  type InviteCode,
  limits,
  normaliseInviteCode,
  type Page,
  type RouteBody,
} from '@doorstep/contract';
import { DAY, HOUR } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { mapPage, type PageQuery, readPage } from '../../platform/paging';
import { invalidField, Refusal } from '../../platform/refusal';
import { toInvite } from './records';

/** No 0, O, 1 or I, which people mistake for each other. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** "In 400 days" is still accepted from a phone whose clock runs fast. */
const CLOCK_SLACK_MS = HOUR;

function randomCode(): string {
  return Array.from({ length: limits.inviteCodeLength }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** A code that nobody created is a founder code. */
export async function issueInvite(
  ctx: Context,
  tx: Tx,
  communityId: string,
  createdBy: string | null,
  terms: RouteBody<'createInvite'>,
): Promise<InviteCode> {
  const now = ctx.clock.now();
  const expiresAt = terms.expiresAt
    ? Date.parse(terms.expiresAt)
    : now + limits.inviteDefaultDays * DAY;
  const latest = now + limits.inviteMaxDays * DAY + CLOCK_SLACK_MS;
  if (expiresAt <= now || expiresAt > latest) {
    throw invalidField('expiresAt', 'expiry', { days: limits.inviteMaxDays });
  }
  for (;;) {
    const row = await tx
      .insertInto('inviteCodes')
      .values({
        code: randomCode(),
        communityId,
        createdBy,
        maxUses: terms.maxUses ?? limits.inviteDefaultUses,
        uses: 0,
        revoked: 0,
        expiresAt,
        createdAt: now,
      })
      .onConflict(conflict => conflict.column('code').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (row) return toInvite(row);
  }
}

/** A single-use code that makes its redeemer a referent. */
export async function issueFounderCode(
  ctx: Context,
  tx: Tx,
  communityId: string,
): Promise<string> {
  return (await issueInvite(ctx, tx, communityId, null, { maxUses: 1 })).code;
}

export async function listInvites(
  db: Db,
  communityId: string,
  paging: PageQuery,
): Promise<Page<InviteCode>> {
  const query = db
    .selectFrom('inviteCodes')
    .selectAll()
    .where('communityId', '=', communityId)
    // A founder code is the host's to hand out: a referent could keep one, and
    // use it to come back after losing the role.
    .where('createdBy', 'is not', null);
  const page = await readPage(query, paging, 'desc', {
    createdAt: 'number',
    code: 'string',
  });
  return mapPage(page, toInvite);
}

export async function revokeInvite(
  tx: Tx,
  communityId: string,
  code: string,
): Promise<InviteCode> {
  const row = await tx
    .updateTable('inviteCodes')
    .set({ revoked: 1 })
    .where('code', '=', normaliseInviteCode(code))
    .where('communityId', '=', communityId)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return toInvite(row);
}
