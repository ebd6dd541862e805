import {
  type InfoEntry,
  type InfoEntryInput,
  infoSortKey,
  type RouteBody,
} from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { claimClientId } from '../accounts';
import { accessAsReferent, announceChange } from '../communities';
import { attachFile, findFile } from '../files';
import { forgetAccessCodes } from '../notifications';
import { accessEntryToChange } from './access';
import { type EntryRow, findByClientId, toEntry } from './queries';

type Identity = Pick<
  EntryRow,
  'id' | 'communityId' | 'createdBy' | 'clientId' | 'deleted'
>;

async function write(
  ctx: Context,
  tx: Tx,
  userId: string,
  before: Identity & Partial<EntryRow>,
  input: InfoEntryInput,
): Promise<InfoEntry> {
  const { id, communityId } = before;
  const {
    section,
    title,
    body = null,
    fileUrl = null,
    phone = null,
    weekday = null,
  } = input;
  await attachFile(ctx, tx, { type: 'info', id }, fileUrl, {
    ownerId: userId,
    allowPdf: true,
  });
  const file = fileUrl ? await findFile(tx, fileUrl) : undefined;
  const changes = {
    section,
    title,
    body,
    fileUrl,
    fileName: file?.name ?? null,
    phone,
    weekday,
    sortKey: infoSortKey({ id, section, weekday }),
    updatedBy: userId,
    updatedAt: ctx.clock.now(),
    deleted: before.deleted,
  };
  const row = { ...before, ...changes };
  await tx
    .insertInto('infoEntries')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(changes))
    .execute();
  if (section === 'codes' || before.section === 'codes') {
    forgetAccessCodes(ctx, tx, communityId);
  }
  announceChange(ctx, tx, communityId, 'info');
  return toEntry(row);
}

export function addEntry(
  ctx: Context,
  userId: string,
  communityId: string,
  { clientId, ...input }: RouteBody<'createInfo'>,
): Promise<InfoEntry> {
  return ctx.transaction(async tx => {
    await accessAsReferent(tx, userId, communityId);
    const stored = await findByClientId(tx, userId, clientId);
    if (!stored) {
      await claimClientId(tx, userId, clientId);
      const identity: Identity = {
        id: newId(),
        communityId,
        createdBy: userId,
        clientId,
        deleted: 0,
      };
      return write(ctx, tx, userId, identity, input);
    }
    if (stored.communityId !== communityId)
      throw new Refusal('client_id_reused');
    if (stored.deleted) throw new Refusal('not_found');
    return toEntry(stored);
  });
}

export function replaceEntry(
  ctx: Context,
  userId: string,
  id: string,
  input: InfoEntryInput,
): Promise<InfoEntry> {
  return ctx.transaction(async tx => {
    const entry = await accessEntryToChange(tx, userId, id);
    if (entry.deleted) throw new Refusal('not_found');
    return write(ctx, tx, userId, entry, input);
  });
}

export function deleteEntry(
  ctx: Context,
  userId: string,
  id: string,
): Promise<void> {
  return ctx.transaction(async tx => {
    const entry = await accessEntryToChange(tx, userId, id);
    if (entry.deleted) return;
    await write(
      ctx,
      tx,
      userId,
      { ...entry, deleted: 1 },
      { section: entry.section, title: '' },
    );
  });
}
