import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { loadPerson } from '../accounts';
import { blockedWith } from '../directory';
import { notify } from '../notifications';
import { withoutMuters } from './marks';
import type { ReplyRow, RequestRow } from './records';

/** Who did it, and who must not hear of it: they themself, and anyone across a block. */
async function actedBy(
  tx: Tx,
  userId: string,
): Promise<{ actorName: string; except: string[] }> {
  const { displayName } = await loadPerson(tx, userId);
  return {
    actorName: displayName,
    except: [userId, ...(await blockedWith(tx, userId))],
  };
}

function about({ id, communityId }: RequestRow): {
  targetId: string;
  communityId: string;
} {
  return { targetId: id, communityId };
}

export async function notifyOfRequest(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
): Promise<void> {
  await notify(ctx, tx, {
    kind: 'help_request',
    id: request.id,
    text: request.title,
    to: 'members',
    ...about(request),
    ...(await actedBy(tx, request.authorId)),
  });
}

export async function notifyOfReply(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
  reply: ReplyRow,
): Promise<void> {
  const repliers = await tx
    .selectFrom('helpReplies')
    .select('authorId')
    .distinct()
    .where('requestId', '=', request.id)
    .where('deleted', '=', 0)
    .execute();
  const involved = [request, ...repliers].map(({ authorId }) => authorId);
  await notify(ctx, tx, {
    kind: 'help_reply',
    id: reply.id,
    text: reply.body,
    to: await withoutMuters(tx, request.id, involved),
    ...about(request),
    ...(await actedBy(tx, reply.authorId)),
  });
}

/** Once for a reply, however often the request is reopened and resolved. */
export async function thankReplier(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
  reply: ReplyRow,
): Promise<void> {
  await notify(ctx, tx, {
    kind: 'help_thanks',
    id: reply.id,
    text: request.title,
    to: [reply.authorId],
    ...about(request),
    ...(await actedBy(tx, request.authorId)),
  });
}

export async function askIfStillNeeded(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
): Promise<void> {
  await notify(ctx, tx, {
    kind: 'help_still_needed',
    id: request.id,
    text: request.title,
    to: [request.authorId],
    ...about(request),
  });
}
