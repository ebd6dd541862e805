import { refreshQueries, type SyncModule } from '~/services';
import { receiveRequest } from './cache';
import { helpKeys } from './keys';
import {
  askForHelp,
  changeRequest,
  markListSeen,
  markRequestRead,
  replyToRequest,
} from './outboxKinds';

export const helpSync: SyncModule = {
  outbox: [
    askForHelp,
    replyToRequest,
    changeRequest,
    markListSeen,
    markRequestRead,
  ],
  frames: {
    help({ request }, { queryClient, session }) {
      receiveRequest(queryClient, request, session.state.get().user?.id);
    },
    changed({ topic, communityId }, { queryClient }) {
      if (topic === 'helpActivity' && communityId)
        void refreshQueries(queryClient, helpKeys.activity(communityId));
    },
  },
};
