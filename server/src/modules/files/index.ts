import { iso, MINUTE } from '../../platform/clock';
import type { Module } from '../../platform/module';
import { accessFile } from './access';
import { downloadFile } from './downloads';
import { eraseUploads, sweepFiles } from './sweep';
import { storeUpload } from './uploads';
import { fileUrl } from './urls';

export { attachFile, detachFiles, findFile, shareFile } from './attachments';
export { downloadFile } from './downloads';
export { storeSample } from './samples';
export { storeUpload } from './uploads';
export { fileIdOf, thumbnailKey } from './urls';

export const filesModule: Module = {
  routes: {
    upload: (ctx, { userId, file }) => storeUpload(ctx, userId, file),

    getFile: async (ctx, { userId, params, query }) =>
      downloadFile(
        ctx,
        await accessFile(ctx, userId, params.fileId),
        query.size,
      ),
  },
  jobs: [{ name: 'files.sweep', everyMs: MINUTE, run: sweepFiles }],
  eraseUser: eraseUploads,

  async exportUser({ db }, userId) {
    const files = await db
      .selectFrom('files')
      .select(['id', 'name', 'createdAt'])
      .where('ownerId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return {
      uploads: files.map(({ id, name, createdAt }) => ({
        url: fileUrl(id),
        name,
        createdAt: iso(createdAt),
      })),
    };
  },
};
