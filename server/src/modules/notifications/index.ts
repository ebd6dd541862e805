import { DAY } from '../../platform/clock';
import type { Module } from '../../platform/module';
import {
  eraseUnsubscribeLinks,
  sweepUnsubscribeLinks,
  unsubscribe,
} from './unsubscribe';

export { accessCodeMask, forgetAccessCodes } from './access-codes';
export { buildNotification, reportsPlace } from './build';
export { type Letter, mailMembers } from './mails';
export type { CodeMask } from './mask';
export { type Notice, notify } from './notify';

export const notificationsModule: Module = {
  routes: { unsubscribe: (ctx, { body }) => unsubscribe(ctx, body.token) },
  jobs: [
    { name: 'unsubscribe links', everyMs: DAY, run: sweepUnsubscribeLinks },
  ],
  eraseUser: (_ctx, tx, userId) => eraseUnsubscribeLinks(tx, userId),
};
