import { communityKey, refreshQueries, type SyncModule } from '~/services';

export const servicesSync: SyncModule = {
  frames: {
    changed({ topic, communityId }, { queryClient }) {
      if (topic === 'services' && communityId)
        void refreshQueries(queryClient, communityKey(communityId, 'services'));
    },
  },
};
