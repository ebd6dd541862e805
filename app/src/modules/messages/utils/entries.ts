import type { Message } from '@doorstep/contract';
import type { OutboxItem } from '~/services';
import type { OutgoingMessage } from '../service';

export type UnsentMessage = OutboxItem<OutgoingMessage>;

/** A row of a thread: on the server already, or still in the outbox. */
export type Entry = Message | UnsentMessage;

export type Citation = NonNullable<Message['about']>;

const runGapMs = 5 * 60_000;

export function isUnsent(entry: Entry): entry is UnsentMessage {
  return 'payload' in entry;
}

export function isFrom(entry: Entry, userId: string): boolean {
  return !isUnsent(entry) && entry.senderId === userId;
}

export function timeOf(entry: Entry): string {
  return isUnsent(entry) ? entry.createdAt : entry.sentAt;
}

/** Your own message keeps its key once confirmed, so its row stays where it is. */
export function keyOf(entry: Entry, otherId: string): string {
  return !isUnsent(entry) && isFrom(entry, otherId) ? entry.id : entry.clientId;
}

export function isOnLaterDay(entry: Entry, previous: Entry): boolean {
  const [time, before] = [timeOf(entry), timeOf(previous)];
  return (
    time > before &&
    new Date(time).toDateString() !== new Date(before).toDateString()
  );
}

/** Whether two neighbouring rows are one person speaking without a pause. */
export function isSameRun(entry: Entry, next: Entry, otherId: string): boolean {
  return (
    isFrom(entry, otherId) === isFrom(next, otherId) &&
    Date.parse(timeOf(next)) - Date.parse(timeOf(entry)) < runGapMs
  );
}

/** The other person's messages after a read mark, oldest first. */
export function unreadAmong(
  messages: readonly Message[],
  otherId: string,
  readUpTo: string | null,
): Message[] {
  const start =
    messages.findLastIndex(({ sentAt }) => sentAt <= (readUpTo ?? '')) + 1;
  return messages
    .slice(start)
    .filter(message => message.senderId === otherId && !message.removed);
}

export interface Content extends Pick<
  Message,
  'text' | 'imageUrl' | 'removed'
> {
  /** A photo that is still on the device. */
  localUri?: string;
  citation: Citation | null;
}

export function contentOf(entry: Entry): Content {
  if (!isUnsent(entry))
    return {
      text: entry.text,
      imageUrl: entry.imageUrl,
      removed: entry.removed,
      citation: entry.about,
    };
  const { text, about, aboutText } = entry.payload;
  return {
    text,
    imageUrl: null,
    removed: null,
    localUri: entry.attachment?.uri,
    citation: about ? { ...about, excerpt: aboutText ?? '' } : null,
  };
}

/** A row with the two beside it, which decide its date line and its bubble's tail. */
export interface Placed {
  entry: Entry;
  previous: Entry | undefined;
  next: Entry | undefined;
}

const lastPlaced = new WeakMap<Entry, Placed>();

/** Each keeps its identity while its neighbours do, so that the list leaves its row alone. */
export function placeEntries(entries: readonly Entry[]): Placed[] {
  return entries.map((entry, index) => {
    const [previous, next] = [entries[index - 1], entries[index + 1]];
    const known = lastPlaced.get(entry);
    if (known && known.previous === previous && known.next === next)
      return known;
    const placed = { entry, previous, next };
    lastPlaced.set(entry, placed);
    return placed;
  });
}
