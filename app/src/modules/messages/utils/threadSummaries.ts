import type { Conversation, Person } from '@doorstep/contract';
import type { UnsentMessage } from './entries';

/** What a row of the list shows. It has a conversation, an unsent message, or both. */
export interface ThreadSummary {
  communityId: string;
  other: Person;
  time: string;
  conversation: Conversation | null;
  /** The one that was refused, or else the latest. */
  unsent: UnsentMessage | null;
}

export const summaryKey = ({
  communityId,
  other,
}: Pick<ThreadSummary, 'communityId' | 'other'>): string =>
  `${communityId}/${other.id}`;

/** Latest first, with a row for a first message that has not left the device. */
export function summariseThreads(
  conversations: Conversation[],
  outgoing: UnsentMessage[],
): ThreadSummary[] {
  const summaries = new Map<string, ThreadSummary>();
  for (const conversation of conversations) {
    const { communityId, other, lastMessageAt } = conversation;
    summaries.set(summaryKey(conversation), {
      communityId,
      other,
      time: lastMessageAt ?? '',
      conversation,
      unsent: null,
    });
  }
  for (const item of outgoing) {
    const { communityId, userId, recipientName } = item.payload;
    const other = {
      id: userId,
      displayName: recipientName,
      photoUrl: null,
      deleted: false,
    };
    const key = summaryKey({ communityId, other });
    const known = summaries.get(key) ?? {
      communityId,
      other,
      time: '',
      conversation: null,
      unsent: null,
    };
    summaries.set(key, {
      ...known,
      time: item.createdAt > known.time ? item.createdAt : known.time,
      unsent: known.unsent?.refusal ? known.unsent : item,
    });
  }
  return [...summaries.values()].sort(
    (a, b) => Number(a.time < b.time) - Number(a.time > b.time),
  );
}
