import type { Module } from '../../platform/module';
import { eraseBlocks, listBlocked } from './blocks';
import { routes } from './routes';

export { blockedWith, hasBlocked, refuseIfBlocked } from './blocks';

export const directoryModule: Module = {
  routes,
  async exportUser(ctx, userId) {
    return { blocks: await listBlocked(ctx.db, userId) };
  },
  eraseUser: (_ctx, tx, userId) => eraseBlocks(tx, userId),
};
