import type {
  AlertCategory,
  AlertStatus,
  Language,
  PushNotification,
} from '@doorstep/contract';
import type { CodeMask } from './mask';
import { t } from './texts';

/** Messages, alerts and reports have no `text`: nothing typed in them can be shown. */
export type Subject =
  | {
      kind: 'help_request' | 'help_reply' | 'help_thanks';
      actorName: string;
      text: string;
    }
  | { kind: 'help_still_needed' | 'news'; text: string }
  | { kind: 'message'; actorName: string; actorId: string }
  | { kind: 'alert'; category: AlertCategory }
  | { kind: 'alert_status'; category: AlertCategory; status: AlertStatus }
  | { kind: 'report' };

export type Happening = Subject & {
  /** Unique among happenings of its kind. */
  id: string;
  communityId: string;
  /** The request, news item, conversation, alert or report. */
  targetId: string;
};

export interface Setting {
  language: Language;
  /** A message's notification does without. */
  communityName?: string;
  mask: CodeMask;
}

// Needed for each message, where a translation would cost as much as storing it.
const messageBodies: Partial<Record<Language, string>> = {};

function wordsFor(
  subject: Subject,
  { language, communityName: community = '', mask }: Setting,
): [title: string, body: string] {
  switch (subject.kind) {
    case 'message':
      return [
        mask.preview(subject.actorName),
        (messageBodies[language] ??= t(language, 'message')),
      ];
    case 'alert':
    case 'alert_status': {
      const category = t(language, `category.${subject.category}`);
      return [
        t(language, 'alert', { community }),
        subject.kind === 'alert'
          ? category
          : t(language, `alert_status.${subject.status}`, { category }),
      ];
    }
    case 'report':
      return [
        t(language, 'report.title', { community }),
        t(language, 'report.body'),
      ];
    default: {
      const name = 'actorName' in subject ? subject.actorName : '';
      return [
        t(language, subject.kind, { community, name: mask.preview(name) }),
        mask.preview(subject.text),
      ];
    }
  }
}

export const reportsPlace = '/admin/reports';

export function placeOf(happening: Happening): string {
  switch (happening.kind) {
    case 'message':
      return `/messages/${happening.communityId}/${happening.actorId}`;
    case 'news':
      return `/feed/${happening.targetId}`;
    case 'alert':
    case 'alert_status':
      return `/alerts/${happening.targetId}`;
    case 'report':
      return reportsPlace;
    default:
      return `/help/${happening.targetId}`;
  }
}

export function inCommunity(path: string, communityId: string): string {
  return `${path}?community=${communityId}`;
}

export function notificationId({ kind, id }: Happening): string {
  return `${kind}:${id}`;
}

/** Every notification is built here, so that no access code is in any. */
export function buildNotification(
  happening: Happening,
  setting: Setting,
): PushNotification {
  const { kind, communityId, targetId } = happening;
  const [title, body] = wordsFor(happening, setting);
  return {
    id: notificationId(happening),
    kind,
    communityId,
    targetId,
    path: inCommunity(placeOf(happening), communityId),
    title,
    body,
    priority: kind === 'alert' || kind === 'alert_status' ? 'high' : 'normal',
  };
}
