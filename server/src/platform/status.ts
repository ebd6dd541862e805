import { describeApi } from './http/openapi';
import type { Module } from './module';
import { version } from './version';

let apiDocument: Record<string, unknown> | undefined;

export const statusModule: Module = {
  routes: {
    async getHealth({ db }) {
      await db.selectFrom('migrations').select('name').limit(1).execute();
      return { status: 'ok' };
    },
    getOpenApi: async () => (apiDocument ??= describeApi(version)),
  },
};
