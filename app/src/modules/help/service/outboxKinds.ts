import { defineOutboxKind } from '~/services';
import type {
  NewReply,
  NewRequest,
  RequestAddress,
  RequestChange,
} from '../types';
import { typedIn } from '../utils/queuedChanges';
import { dropReply, storeReply, storeRequest } from './cache';
import { helpKeys } from './keys';

// One lane for a request, so that a reply is sent before the resolving that follows it.
const requestLane = ({ requestId }: RequestAddress): string =>
  `help/${requestId}`;

export const askForHelp = defineOutboxKind<NewRequest>({
  name: 'help.request',
  summary: ({ communityId, title, body }, clientId) => ({
    communityId,
    typed: [title, body],
    path: `/help/new?clientId=${clientId}`,
  }),
  async send(
    { clientId, payload: { communityId, ...text }, uploaded },
    { api, queryClient },
  ) {
    const request = await api.call('createHelp', {
      params: { communityId },
      body: { ...text, clientId, photoUrl: uploaded?.url },
    });
    storeRequest(queryClient, request);
  },
});

export const replyToRequest = defineOutboxKind<NewReply>({
  name: 'help.reply',
  summary: ({ communityId, requestId, body }) => ({
    communityId,
    typed: [body],
    path: `/help/${requestId}`,
  }),
  lane: requestLane,
  async send({ clientId, payload: { requestId, body } }, { api, queryClient }) {
    const reply = await api.call('createReply', {
      params: { requestId },
      body: { clientId, body },
    });
    // A resend of a reply that has since been deleted answers with no text.
    if (reply.body) storeReply(queryClient, reply);
  },
});

export const changeRequest = defineOutboxKind<RequestChange>({
  name: 'help.change',
  summary: change => ({
    communityId: change.communityId,
    typed: [typedIn(change)],
    path: `/help/${change.requestId}`,
  }),
  lane: requestLane,
  repeatable: true,
  async send({ payload: change, uploaded }, { api, queryClient }) {
    const params = { requestId: change.requestId };
    switch (change.action) {
      case 'edit': {
        const { type, title, body, keepPhoto } = change;
        const photoUrl = keepPhoto ? undefined : (uploaded?.url ?? null);
        return storeRequest(
          queryClient,
          await api.call('editHelp', {
            params,
            body: { type, title, body, photoUrl },
          }),
        );
      }
      case 'resolve':
        return storeRequest(
          queryClient,
          await api.call('resolveHelp', {
            params,
            body: { replyId: change.replyId },
          }),
        );
      case 'reopen':
        return storeRequest(
          queryClient,
          await api.call('reopenHelp', { params }),
        );
      case 'delete':
        return storeRequest(
          queryClient,
          await api.call('deleteHelp', { params }),
        );
      case 'mute':
        return storeRequest(
          queryClient,
          await api.call('muteHelp', { params, body: { muted: change.muted } }),
        );
      case 'editReply':
        return storeReply(
          queryClient,
          await api.call('editReply', {
            params: { replyId: change.replyId },
            body: { body: change.body },
          }),
        );
      case 'deleteReply':
        await api.call('deleteReply', { params: { replyId: change.replyId } });
        return dropReply(queryClient, change.requestId, change.replyId);
    }
  },
});

export const markListSeen = defineOutboxKind<{
  communityId: string;
  upTo: string;
}>({
  name: 'help.seen',
  lane: ({ communityId }) => `help/seen/${communityId}`,
  repeatable: true,
  latestOnly: true,
  quiet: true,
  async send({ payload: { communityId, upTo } }, { api, queryClient }) {
    const activity = await api.call('markHelpSeen', {
      params: { communityId },
      body: { upTo },
    });
    queryClient.setQueryData(helpKeys.activity(communityId), activity);
  },
});

export const markRequestRead = defineOutboxKind<
  RequestAddress & { upTo: string }
>({
  name: 'help.read',
  lane: ({ requestId }) => `help/read/${requestId}`,
  repeatable: true,
  latestOnly: true,
  quiet: true,
  async send(
    { payload: { communityId, requestId, upTo } },
    { api, queryClient },
  ) {
    const activity = await api.call('markHelpRead', {
      params: { requestId },
      body: { upTo },
    });
    queryClient.setQueryData(helpKeys.activity(communityId), activity);
  },
});
