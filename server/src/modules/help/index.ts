import type { Module } from '../../platform/module';
import { stillNeededJob } from './jobs/stillNeeded';
import { unreadRepliesJob } from './jobs/unreadReplies';
import { unseenRequestsJob } from './jobs/unseenRequests';
import {
  eraseUser,
  exportUser,
  findReceipt,
  membershipChanged,
} from './people';
import { replyHandlers, requestHandlers } from './recordHandlers';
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
