import type { RouteBody } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { attachFile } from '../files';
import { discardLinks } from './links';
import { endSessions } from './sessions';
import { accessAccount, announceAccount, readUser } from './users';

export async function updateProfile(
  ctx: Context,
  tx: Tx,
  userId: string,
  changes: RouteBody<'updateMe'>,
): Promise<void> {
  const before = await accessAccount(tx, userId);
  const {
    displayName = before.displayName,
    photoUrl = before.photoUrl,
    language = before.language,
  } = changes;
  await attachFile(ctx, tx, { type: 'user', id: userId }, changes.photoUrl, {
    ownerId: userId,
  });
  const unchanged =
    displayName === before.displayName &&
    photoUrl === before.photoUrl &&
    language === before.language;
  if (unchanged) return;
  await tx
    .updateTable('users')
    .set({ displayName, photoUrl, language })
    .where('id', '=', userId)
    .execute();
  announceAccount(ctx, tx, userId);
  for (const module of ctx.modules) {
    await module.profileChanged?.(ctx, tx, userId);
  }
}

export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return ctx.transaction(async tx => {
    const { email } = await accessAccount(tx, userId);
    await tx
      .updateTable('users')
      .set({
        email: null,
        emailConfirmed: 0,
        passwordHash: null,
        displayName: '',
        photoUrl: null,
        deletedAt: ctx.clock.now(),
      })
      .where('id', '=', userId)
      .execute();
    await endSessions(ctx, tx, userId);
    await discardLinks(tx, email);
    await ctx.mail.discardFor(tx, email);
    // From high to low, so that each finds the memberships and files in place.
    for (const module of ctx.modules.toReversed()) {
      await module.eraseUser?.(ctx, tx, userId);
    }
  });
}

export async function exportAccount(
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const sections = {
    exportedAt: iso(ctx.clock.now()),
    user: await readUser(ctx.db, userId),
  };
  for (const module of ctx.modules) {
    Object.assign(sections, await module.exportUser?.(ctx, userId));
  }
  return sections;
}
