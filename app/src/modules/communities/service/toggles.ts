import type { Membership } from '@doorstep/contract';
import { defineOutboxKind } from '~/services';

export type Toggles = Pick<
  Membership,
  'directoryVisible' | 'notifyHelp' | 'notifyNews' | 'notifyMessages'
>;

export const changeToggles = defineOutboxKind<{
  communityId: string;
  change: Partial<Toggles>;
}>({
  name: 'communities.toggles',
  summary: ({ communityId }) => ({ communityId, path: '/settings' }),
  lane: ({ communityId }) => `membership ${communityId}`,
  repeatable: true,
  async send({ payload: { communityId, change } }, { api, session }) {
    await api.call('updateMembership', {
      params: { communityId },
      body: change,
    });
    await session.refresh();
  },
});
