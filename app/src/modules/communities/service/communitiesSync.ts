import { refreshQueries, type SyncModule } from '~/services';
import { removalsKey } from './keys';
import { changeToggles } from './toggles';

export const communitiesSync: SyncModule = {
  outbox: [changeToggles],
  frames: {
    async changed({ topic, communityId }, { queryClient, session }) {
      if (topic === 'communities')
        void refreshQueries(queryClient, removalsKey);
      // The first neighbour to join ends the prompt to invite them.
      const wasAlone = session.state
        .get()
        .memberships.some(
          ({ community }) =>
            community.id === communityId && community.memberCount === 1,
        );
      if (topic === 'directory' && wasAlone) await session.refresh();
    },
  },
};
