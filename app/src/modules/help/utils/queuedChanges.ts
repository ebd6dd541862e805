import type { HelpReply, HelpRequest } from '@doorstep/contract';
import type { RequestChange } from '../types';

function changeRequest<Request extends HelpRequest>(
  request: Request,
  change: RequestChange,
): Request {
  if (change.requestId !== request.id) return request;
  switch (change.action) {
    case 'edit': {
      const { type, title, body, keepPhoto } = change;
      return {
        ...request,
        type,
        title,
        body,
        photoUrl: keepPhoto ? request.photoUrl : null,
      };
    }
    case 'resolve':
      return { ...request, status: 'resolved', helpfulReplyId: change.replyId };
    case 'reopen':
      return { ...request, status: 'open', helpfulReplyId: null };
    case 'delete':
      return { ...request, status: 'deleted' };
    case 'mute':
      return { ...request, muted: change.muted };
    default:
      return request;
  }
}

/** A request as it will be once the changes in the outbox have gone through. */
export function requestAfter<Request extends HelpRequest>(
  request: Request,
  changes: RequestChange[],
): Request {
  return changes.reduce(changeRequest, request);
}

export function repliesAfter(
  replies: HelpReply[],
  changes: RequestChange[],
): HelpReply[] {
  return changes.reduce((current, change) => {
    if (change.action === 'deleteReply')
      return current.filter(reply => reply.id !== change.replyId);
    if (change.action !== 'editReply') return current;
    return current.map(reply =>
      reply.id === change.replyId ? { ...reply, body: change.body } : reply,
    );
  }, replies);
}

export function typedIn(change: RequestChange): string {
  if (change.action === 'editReply') return change.body;
  return change.action === 'edit'
    ? [change.title, change.body].filter(Boolean).join('\n')
    : '';
}
