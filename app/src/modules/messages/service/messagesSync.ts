import { ApiError, type SyncModule } from '~/services/core';
import { mailboxOf } from './Mailbox';
import { deleteMessage, markRead, sendMessage, setMuted } from './outboxKinds';

export const messagesSync: SyncModule = {
  outbox: [sendMessage, markRead, setMuted, deleteMessage],
  frames: {
    message: ({ message, lastText }, services) =>
      mailboxOf(services).receive(message, lastText),
    unread: (count, services) => mailboxOf(services).receiveUnread(count),
    conversation: ({ conversation }, services) =>
      mailboxOf(services).conversations.receive(conversation),
    refused: (frame, services) =>
      mailboxOf(services).confirmations.refuse(
        frame.clientId,
        ApiError.fromServer(frame),
      ),
    changed({ topic, id }, services) {
      if (topic !== 'conversations') return;
      const mailbox = mailboxOf(services);
      return id ? mailbox.fetchConversation(id) : mailbox.fetchList();
    },
  },
  resync: services => mailboxOf(services).catchUp(),
  load: services => mailboxOf(services).load(),
  flush: services => mailboxOf(services).flush(),
  stop: services => mailboxOf(services).stop(),
};
