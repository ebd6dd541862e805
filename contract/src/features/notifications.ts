import type { InferType } from 'yup';

import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

export const notificationKinds = [
  'help_request',
  'help_reply',
  'help_thanks',
  'help_still_needed',
  'message',
  'news',
  'alert',
  'alert_status',
  'report',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const notificationRecord = out.record({
  /** The same for every copy of one notification. */
  id: out.string,
  kind: out.oneOf(notificationKinds),
  communityId: out.string,
  /** The request, conversation, news item, alert or report that it is about. */
  targetId: out.string,
  /** The place in the app that a tap opens, with its community. */
  path: out.string,
  title: out.string,
  body: out.string,
  priority: out.oneOf(['normal', 'high']),
});
export type PushNotification = InferType<typeof notificationRecord>;

export const notificationRoutes = defineRoutes({
  unsubscribe: {
    method: 'POST',
    path: '/unsubscribe',
    auth: 'none',
    summary: "Turn off one notification toggle, by the token in a mail's link",
    body: field.input({ token: field.requiredText(500) }),
  },
});
