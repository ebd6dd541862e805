import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { personRecord } from './accounts';

export const reportTargets = ['feed', 'help', 'reply', 'message'] as const;
export type ReportTarget = (typeof reportTargets)[number];

export const reportOutcomes = ['hidden', 'dismissed'] as const;
export type ReportOutcome = (typeof reportOutcomes)[number];

const filed = {
  id: out.string,
  targetType: out.oneOf(reportTargets),
  targetId: out.string,
  reporterId: out.string,
  reason: out.string,
  createdAt: out.time,
  handled: out.boolean,
};

const reportRecord = out.record(filed);
export type Report = InferType<typeof reportRecord>;

/** A report as whoever reviews it sees it. */
const reportCaseRecord = out.record({
  ...filed,
  /** Null for a report on one of the editor's items. */
  communityId: out.stringOrNull,
  reporter: personRecord,
  /** The target as it was when it was reported. */
  snapshot: out.record({
    author: personRecord.nullable(),
    title: out.stringOrNull,
    text: out.string,
    photoUrl: out.stringOrNull,
  }),
  outcome: out.oneOf(reportOutcomes).nullable(),
  handledAt: out.timeOrNull,
});
export type ReportCase = InferType<typeof reportCaseRecord>;

export const reportInput = field.input({
  reason: field.requiredText(limits.note),
});

const reportsQuery = field.input({
  ...field.paging,
  status: field.choice(['open', 'handled']).optional(),
});
const decision = field.input({ outcome: field.choice(reportOutcomes) });

export const moderationRoutes = defineRoutes({
  createReport: {
    method: 'POST',
    path: '/reports',
    auth: 'session',
    summary: 'Report something that you can read',
    body: reportInput.shape({
      clientId: field.clientId(),
      targetType: field.choice(reportTargets),
      targetId: field.id(),
    }),
    response: reportRecord,
  },
  listReports: {
    method: 'GET',
    path: '/communities/:communityId/reports',
    auth: 'session',
    summary:
      'Reports about others than you, newest first; open ones by default (referents)',
    query: reportsQuery,
    response: out.page(reportCaseRecord),
  },
  handleReport: {
    method: 'PATCH',
    path: '/reports/:reportId',
    auth: 'session',
    summary: 'Hide what was reported, or dismiss the report (referents)',
    body: decision,
    response: reportCaseRecord,
  },
  listEditorReports: {
    method: 'GET',
    path: '/editor/reports',
    auth: 'editor',
    summary:
      'Reports that no referent can review, newest first; open ones by default',
    query: reportsQuery,
    response: out.page(reportCaseRecord),
  },
  getEditorReportPhoto: {
    method: 'GET',
    path: '/editor/reports/:reportId/photo',
    auth: 'editor',
    summary: "The photo in a report's snapshot",
    transfer: 'download',
  },
  handleEditorReport: {
    method: 'PATCH',
    path: '/editor/reports/:reportId',
    auth: 'editor',
    summary: 'Hide what was reported, or dismiss the report',
    body: decision,
    response: reportCaseRecord,
  },
});
