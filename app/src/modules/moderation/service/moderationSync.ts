import type { RouteBody } from '@doorstep/contract';
import { defineOutboxKind, refreshQueries, type SyncModule } from '~/services';
import { adminKeys } from './adminKeys';

export const fileReport = defineOutboxKind<
  Omit<RouteBody<'createReport'>, 'clientId'>
>({
  name: 'moderation.report',
  summary: ({ reason }) => ({ typed: [reason] }),
  async send({ clientId, payload }, { api }) {
    await api.call('createReport', { body: { ...payload, clientId } });
  },
});

export const moderationSync: SyncModule = {
  outbox: [fileReport],
  frames: {
    changed({ topic, communityId }, { queryClient }) {
      if (!communityId) return;
      if (topic === 'reports')
        void refreshQueries(queryClient, adminKeys.reports(communityId));
      // Someone joined, left or changed: that shows in the members and in a code's uses.
      if (topic === 'directory' || topic === 'communities')
        void refreshQueries(queryClient, adminKeys.all(communityId));
    },
  },
};
