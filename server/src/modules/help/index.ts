import type { Module } from '../../platform/module';
import { stillNeededJob } from './jobs/still-needed';
import { unreadRepliesJob } from './jobs/unread-replies';
import { unseenRequestsJob } from './jobs/unseen-requests';
import {
  eraseUser,
  exportUser,
  findReceipt,
  membershipChanged,
} from './people';
import { replyHandlers, requestHandlers } from './record-handlers';
import { routes } from './routes';
import { addSamples } from './samples';

export { listOpenRequests } from './queries';

export const helpModule: Module = {
  routes,
  records: { help: requestHandlers, reply: replyHandlers },
  jobs: [stillNeededJob, unreadRepliesJob, unseenRequestsJob],
  findReceipt,
  membershipChanged,
  eraseUser,
  exportUser,
  addSamples,
};
