import type { Conversation } from '@doorstep/contract';
import {
  sameOrNext,
  type Cancel,
  type Services,
  type Watchable,
} from '~/services/core';
import { mailboxOf } from './Mailbox';
import { deleteMessage, sendMessage } from './outboxKinds';
import { withQueuedDeletions } from './queuedChanges';
import { emptyThread, type Thread } from './Thread';
import { peerKey, type Peer, type ThreadState, type ThreadView } from './types';

/** Enough to cover a confirmation that came with a page of other messages. */
const RECENT_MESSAGES = 500;

const hasSameFields = (a: ThreadView, b: ThreadView): boolean =>
  Object.entries(a).every(
    ([key, value]) => b[key as keyof ThreadView] === value,
  );

/** Watching a thread opens it: it catches up, and goes on doing so until left. */
export function watchThread(
  services: Services,
  peer: Peer,
  asShown: (conversation: Conversation) => Conversation,
): Watchable<ThreadView> {
  const { outbox, resync, socket } = services;
  const mailbox = mailboxOf(services);
  const { conversations, listError } = mailbox;
  const outgoing = outbox.itemsOf(sendMessage);
  const deletions = outbox.itemsOf(deleteMessage);
  let view: ThreadView = {
    ...emptyThread,
    conversation: null,
    pending: [],
    refusedDeletions: [],
  };

  function currentThread(): Thread | null {
    const conversation = conversations.with(peer);
    return conversation ? mailbox.thread(conversation.id) : null;
  }

  function threadState(conversation: Conversation | undefined): ThreadState {
    if (!conversation) {
      const isKnownEmpty = conversations.hasBeenListed;
      return {
        ...emptyThread,
        isLoaded: isKnownEmpty,
        isCurrent: isKnownEmpty,
        error: isKnownEmpty ? null : listError.get(),
      };
    }
    const state = mailbox.thread(conversation.id).state.get();
    // A thread that begins on screen has no past to wait for.
    const beganHere = view.isLoaded && !state.isLoaded;
    return beganHere || !conversation.lastMessageAt
      ? { ...state, isLoaded: true }
      : state;
  }

  function get(): ThreadView {
    const conversation = conversations.with(peer);
    const state = threadState(conversation);
    const ownDeletions = deletions
      .get()
      .filter(item => item.payload.conversationId === conversation?.id);
    const recent = state.messages.slice(-RECENT_MESSAGES);
    const pending = outgoing
      .get()
      .filter(item => peerKey(item.payload) === peerKey(peer))
      .filter(item => !recent.some(sent => sent.clientId === item.clientId));
    const next: ThreadView = {
      ...state,
      conversation: conversation ? asShown(conversation) : null,
      messages: sameOrNext(
        view.messages,
        withQueuedDeletions(state.messages, ownDeletions),
      ),
      pending: sameOrNext(view.pending, pending),
      refusedDeletions: sameOrNext(
        view.refusedDeletions,
        ownDeletions.filter(item => item.refusal),
      ),
    };
    if (!hasSameFields(next, view)) view = next;
    return view;
  }

  function subscribe(listener: () => void): Cancel {
    let followed: Thread | null = null;
    let leave: Cancel[] = [];
    const follow = (): void => {
      const thread = currentThread();
      if (!thread || thread === followed) return;
      followed = thread;
      leave.forEach(stop => stop());
      leave = [thread.open(), thread.state.subscribe(listener)];
      // Without a socket, its return brings the next attempt.
      thread.catchUp().catch(() => socket.isReady.get() && resync());
    };
    const stops = [
      conversations.version.subscribe(follow),
      conversations.version.subscribe(listener),
      listError.subscribe(listener),
      outbox.items.subscribe(listener),
    ];
    follow();
    return () => [...stops, ...leave].forEach(stop => stop());
  }

  return { get, subscribe };
}
