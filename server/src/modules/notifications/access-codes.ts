import { LRUCache } from 'lru-cache';
import { type Context, perServer } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { type CodeMask, createMask } from './mask';

const memoryOf = perServer(({ bus }) => {
  const memory = {
    masks: new LRUCache<string, CodeMask>({ max: 10_000 }),
    // Tells a look-up that the codes may have changed while it was reading.
    changes: 0,
    changing: new WeakSet<Db>(),
  };
  bus.on('accessCodesChanged', ({ communityId }) => {
    memory.changes++;
    memory.masks.delete(communityId);
  });
  bus.on('gap', () => {
    memory.changes++;
    memory.masks.clear();
  });
  return memory;
});

/** Costs a query only the first time, and after the codes change. */
export async function accessCodeMask(
  ctx: Context,
  db: Db,
  communityId: string,
): Promise<CodeMask> {
  const memory = memoryOf(ctx);
  const trusted = ctx.bus.listening && !memory.changing.has(db);
  const known = trusted && memory.masks.get(communityId);
  if (known) return known;

  const { changes } = memory;
  const keeper = ctx.modules.find(module => module.accessCodes);
  const mask = createMask((await keeper?.accessCodes?.(db, communityId)) ?? []);
  if (trusted && changes === memory.changes) {
    memory.masks.set(communityId, mask);
  }
  return mask;
}

/** Call it in each transaction that changes a community's access codes. */
export function forgetAccessCodes(
  ctx: Context,
  tx: Tx,
  communityId: string,
): void {
  memoryOf(ctx).changing.add(tx);
  tx.afterCommit(() => {
    ctx.bus.emit('accessCodesChanged', { communityId });
    return ctx.bus.flush();
  });
}
