import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import { problem } from '../schema/problems';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { personRecord } from './accounts';

export const alertCategories = [
  'water_leak',
  'fire_smoke',
  'security',
  'lift',
  'other',
] as const;
export type AlertCategory = (typeof alertCategories)[number];

export const alertAudiences = ['all', 'referent'] as const;
export type AlertAudience = (typeof alertAudiences)[number];

export const alertStatuses = ['active', 'acknowledged', 'resolved'] as const;
export type AlertStatus = (typeof alertStatuses)[number];

/** A status only moves forward. Repeating one changes the note alone. */
export function canMoveAlert(from: AlertStatus, to: AlertStatus): boolean {
  return alertStatuses.indexOf(to) >= alertStatuses.indexOf(from);
}

export const alertRecord = out.record({
  id: out.string,
  clientId: out.string,
  communityId: out.string,
  authorId: out.string,
  author: personRecord,
  category: out.oneOf(alertCategories),
  description: out.string,
  photoUrl: out.stringOrNull,
  audience: out.oneOf(alertAudiences),
  status: out.oneOf(alertStatuses),
  note: out.stringOrNull,
  /** The description and the note for lists, with access codes masked. */
  excerpt: out.string,
  noteExcerpt: out.stringOrNull,
  /** When it was written, if it reached the server over 5 minutes later. */
  raisedAt: out.timeOrNull,
  createdAt: out.time,
  updatedAt: out.time,
});
export type Alert = InferType<typeof alertRecord>;

export const alertInput = field.input({
  category: field.choice(alertCategories),
  description: field.optionalText(limits.alertDescription),
  audience: field.choice(alertAudiences),
});
export type AlertInput = InferType<typeof alertInput>;

/** Without `note` the note stays; an empty one removes it. */
export const alertChangeInput = field.input({
  status: field.choice(alertStatuses),
  note: field.optionalText(limits.note),
});

export const alertRoutes = defineRoutes({
  listAlerts: {
    method: 'GET',
    path: '/communities/:communityId/alerts',
    auth: 'session',
    summary: 'The alerts you may see, newest first',
    query: field.input({
      ...field.paging,
      status: field.choice(['unresolved', 'resolved']).optional(),
    }),
    response: out.page(alertRecord),
  },
  countActiveAlerts: {
    method: 'GET',
    path: '/active-alerts',
    auth: 'session',
    summary:
      'In each of your communities that has any, how many alerts that you may see await a referent',
    response: out.page(
      out.record({ communityId: out.string, count: out.integer }),
    ),
  },
  raiseAlert: {
    method: 'POST',
    path: '/communities/:communityId/alerts',
    auth: 'session',
    summary: 'Raise an alert',
    body: alertInput.shape({
      clientId: field.clientId(),
      photoUrl: field.uploadedFile(),
      /** How long it waited to be sent. Unlike a time, this is right on a phone whose clock is wrong. */
      waitedSeconds: field.wholeNumber(0, limits.alertWaitSeconds),
    }),
    response: alertRecord,
  },
  getAlert: {
    method: 'GET',
    path: '/alerts/:alertId',
    auth: 'session',
    summary: 'One alert',
    response: alertRecord,
  },
  updateAlert: {
    method: 'PATCH',
    path: '/alerts/:alertId',
    auth: 'session',
    summary: "Set an alert's status and note (referents)",
    body: alertChangeInput,
    response: alertRecord,
  },
  attachAlertPhoto: {
    method: 'PUT',
    path: '/alerts/:alertId/photo',
    auth: 'session',
    summary: 'Add the photo to your alert, which never waits for it',
    body: field.input({
      photoUrl: field.uploadedFile().required(problem('required')),
    }),
    response: alertRecord,
  },
});
