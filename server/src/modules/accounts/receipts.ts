// A record and the withdrawal of its clientId both write one row of `claims`,
// so whichever comes second waits for the first, on either database.
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';

/** To call before storing a new record that is allowed, and is not a resend. */
export async function claimClientId(
  tx: Tx,
  userId: string,
  clientId: string,
): Promise<void> {
  const { withdrawn } = await tx
    .insertInto('claims')
    .values({ userId, clientId, withdrawn: 0 })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'clientId'])
        .doUpdateSet(({ ref }) => ({ withdrawn: ref('claims.withdrawn') })),
    )
    .returning('withdrawn')
    .executeTakeFirstOrThrow();
  if (withdrawn) throw new Refusal('client_id_reused');
}

export async function findReceipt(
  ctx: Context,
  userId: string,
  clientId: string,
): Promise<string | null> {
  for (const module of ctx.modules) {
    const id = await module.findReceipt?.(ctx, userId, clientId);
    if (id) return id;
  }
  return null;
}

/** The id of what arrived under this clientId. If nothing has, nothing ever will. */
export async function withdrawClientId(
  ctx: Context,
  userId: string,
  clientId: string,
): Promise<string | null> {
  await ctx.transaction(async tx => {
    await tx
      .insertInto('claims')
      .values({ userId, clientId, withdrawn: 1 })
      .onConflict(conflict =>
        conflict.columns(['userId', 'clientId']).doUpdateSet({ withdrawn: 1 }),
      )
      .execute();
    for (const module of ctx.modules) {
      await module.withdraw?.(tx, userId, clientId);
    }
  });
  return findReceipt(ctx, userId, clientId);
}
