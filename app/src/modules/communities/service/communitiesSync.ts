import { refreshQueries, type SyncModule } from '~/services';
import { removalsKey } from './keys';
import { changeToggles } from './toggles';

export const communitiesSync: SyncModule = {
  outbox: [changeToggles],
  frames: {
    changed({ topic }, { queryClient }) {
      if (topic === 'communities')
        void refreshQueries(queryClient, removalsKey);
    },
  },
};
