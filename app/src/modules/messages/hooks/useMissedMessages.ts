import type { Conversation, Message } from '@doorstep/contract';
import { useMemo, useState } from 'react';
import { useServices } from '~/services';
import { unreadAmong } from '../utils/entries';

/** Where the thread stood when the reader came to it. */
interface Visit {
  readUpTo: string | null;
  began: string;
  isOver: boolean;
}

/**
 * What came while the reader was away or offline: the marker stands above it.
 * Reading does not shrink it, and what arrives under their eyes does not add to it.
 */
export function useMissedMessages(
  conversation: Conversation | null,
  messages: readonly Message[],
  isPresent: boolean,
): Message[] {
  const { clock } = useServices();
  const [arrivedAt] = useState(() => clock.now());
  const [visit, setVisit] = useState<Visit | null>(null);

  let current = visit;
  if (conversation && (!visit || (visit.isOver && isPresent))) {
    const now = new Date(visit ? clock.now() : arrivedAt).toISOString();
    const { readUpTo, lastMessageAt } = conversation;
    current = {
      readUpTo,
      began: lastMessageAt && lastMessageAt > now ? lastMessageAt : now,
      isOver: !isPresent,
    };
  } else if (visit && !visit.isOver && !isPresent) {
    current = { ...visit, isOver: true };
  }
  if (current !== visit) setVisit(current);

  const otherId = conversation?.other.id;
  return useMemo(
    () =>
      current && otherId
        ? unreadAmong(messages, otherId, current.readUpTo).filter(
            ({ sentAt }) => sentAt <= current.began,
          )
        : [],
    [messages, otherId, current],
  );
}
