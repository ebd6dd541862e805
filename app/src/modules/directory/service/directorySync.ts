import { refreshQueries, type SyncModule } from '~/services';
import { changeBlock } from './changeBlock';
import { blocksKey, directoryKey } from './keys';

export const directorySync: SyncModule = {
  outbox: [changeBlock],
  frames: {
    changed({ topic, communityId }, { queryClient }) {
      if (topic === 'blocks') void refreshQueries(queryClient, blocksKey);
      if (topic === 'directory' && communityId)
        void refreshQueries(queryClient, directoryKey(communityId));
    },
  },
};
