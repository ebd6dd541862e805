import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

export const reportTargets = ['feed', 'help', 'reply', 'message'] as const;
export type ReportTarget = (typeof reportTargets)[number];

export const reportRecord = out.record({
  id: out.string,
  targetType: out.oneOf(reportTargets),
  targetId: out.string,
  reporterId: out.string,
  reason: out.string,
  createdAt: out.time,
  handled: out.boolean,
});
export type Report = InferType<typeof reportRecord>;

export const moderationRoutes = defineRoutes({
  createReport: {
    method: 'POST',
    path: '/reports',
    auth: 'session',
    summary: 'Report something that you can read',
    body: field.input({
      clientId: field.clientId(),
      targetType: field.choice(reportTargets),
      targetId: field.id(),
      reason: field.requiredText(limits.note),
    }),
    response: reportRecord,
  },
});
