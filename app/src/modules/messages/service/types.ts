import type { About, Conversation, Message } from '@doorstep/contract';
import type { ApiError, OutboxItem } from '~/services/core';

/** A thread's address, which exists before its conversation does. */
export interface Peer {
  communityId: string;
  userId: string;
}

export const peerKey = ({ communityId, userId }: Peer): string =>
  `${communityId}/${userId}`;

export interface OutgoingMessage extends Peer {
  /** For the list's row while there is no conversation yet. */
  recipientName: string;
  text: string | null;
  about?: About | null;
  aboutText?: string | null;
}

export interface ReadMark {
  conversationId: string;
  upTo: string;
}

export interface Muting {
  conversationId: string;
  muted: boolean;
}

export interface Deletion {
  conversationId: string;
  messageId: string;
}

export interface LoadStatus {
  /** Whether there is something to show, from the server or from the device. */
  isLoaded: boolean;
  error: ApiError | null;
}

export interface ThreadState extends LoadStatus {
  /** Oldest first. A message keeps its identity until it changes. */
  messages: Message[];
  /** Caught up with the server since it was opened. */
  isCurrent: boolean;
  hasOlder: boolean;
  isLoadingOlder: boolean;
}

export interface ThreadView extends ThreadState {
  conversation: Conversation | null;
  /** Unsent messages, none of which is also among `messages`. */
  pending: OutboxItem<OutgoingMessage>[];
  refusedDeletions: OutboxItem<Deletion>[];
}
