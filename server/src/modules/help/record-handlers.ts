import type { RecordHandlers } from '../../platform/records';
import {
  findReply,
  findReplyAccess,
  findRequest,
  findRequestAccess,
} from './access';
import { eraseReply } from './replies';
import { eraseRequest } from './requests';

export const requestHandlers: RecordHandlers = {
  async describe(db, readerId, id) {
    const request = (await findRequestAccess(db, readerId, id))?.request;
    if (!request || request.status === 'deleted') return null;
    const { authorId, communityId, title, body, photoUrl } = request;
    return { authorId, communityId, title, text: body ?? '', photoUrl };
  },
  async hide(ctx, tx, id) {
    const request = await findRequest(tx, id);
    if (request) await eraseRequest(ctx, tx, request);
  },
};

export const replyHandlers: RecordHandlers = {
  async describe(db, readerId, id) {
    const access = await findReplyAccess(db, readerId, id);
    if (!access || access.reply.deleted) return null;
    const { reply, request } = access;
    return {
      authorId: reply.authorId,
      communityId: request.communityId,
      title: null,
      text: reply.body,
      photoUrl: null,
    };
  },
  async hide(ctx, tx, id) {
    const reply = await findReply(tx, id);
    const request = reply && (await findRequest(tx, reply.requestId));
    if (request) await eraseReply(ctx, tx, request, id);
  },
};
