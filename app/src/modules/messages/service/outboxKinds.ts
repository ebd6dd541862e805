import { defineOutboxKind } from '~/services/core';
import { mailboxOf } from './Mailbox';
import {
  peerKey,
  type Deletion,
  type Muting,
  type OutgoingMessage,
  type ReadMark,
} from './types';

export const sendMessage = defineOutboxKind<OutgoingMessage>({
  name: 'messages.send',
  summary: message => ({
    communityId: message.communityId,
    typed: [message.text],
    path: `/messages/${peerKey(message)}`,
  }),
  lane: message => `messages/${peerKey(message)}`,
  needsSocket: true,
  prepare: (message, services) => mailboxOf(services).conversationFor(message),
  async send({ clientId, payload, uploaded }, services) {
    const mailbox = mailboxOf(services);
    const conversation = await mailbox.conversationFor(payload);
    await mailbox.confirmations.send({
      clientId,
      conversationId: conversation.id,
      text: payload.text ?? undefined,
      imageUrl: uploaded?.url,
      about: payload.about ?? undefined,
    });
  },
});

export const markRead = defineOutboxKind<ReadMark>({
  name: 'messages.read',
  lane: ({ conversationId }) => `read/${conversationId}`,
  repeatable: true,
  latestOnly: true,
  quiet: true,
  send: ({ payload: { conversationId, upTo } }, services) =>
    mailboxOf(services).conversations.fetch(() =>
      services.api.call('markConversationRead', {
        params: { conversationId },
        body: { upTo },
      }),
    ),
});

export const setMuted = defineOutboxKind<Muting>({
  name: 'messages.mute',
  lane: ({ conversationId }) => `mute/${conversationId}`,
  repeatable: true,
  latestOnly: true,
  quiet: true,
  send: ({ payload: { conversationId, muted } }, services) =>
    mailboxOf(services).conversations.fetch(() =>
      services.api.call('muteConversation', {
        params: { conversationId },
        body: { muted },
      }),
    ),
});

export const deleteMessage = defineOutboxKind<Deletion>({
  name: 'messages.delete',
  repeatable: true,
  async send({ payload: { messageId } }, services) {
    const params = { messageId };
    const deleted = await services.api.call('deleteMessage', { params });
    mailboxOf(services).thread(deleted.conversationId).receive(deleted);
  },
});
