import type { InferType } from 'yup';

import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

export const uploadRecord = out.record({ url: out.string, name: out.string });
export type Upload = InferType<typeof uploadRecord>;

export const fileRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/uploads',
    auth: 'session',
    summary: 'Store a photo or a PDF, to attach to a record',
    transfer: 'upload',
    response: uploadRecord,
  },
  getFile: {
    method: 'GET',
    path: '/files/:fileId',
    auth: 'session',
    summary: 'A file, for whoever may read its record',
    transfer: 'download',
    query: field.input({ size: field.choice(['thumbnail']).optional() }),
  },
});
