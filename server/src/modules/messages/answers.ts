// Who is told what, once a batch of sends is on disk.
import type { Language, ServerFrame } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import { Refusal, toRefusal } from '../../platform/refusal';
import {
  accessCodeMask,
  buildNotification,
  type CodeMask,
} from '../notifications';
import { toMessage, toUnreadCount } from './records';
import type { Stored } from './send';

/** The socket that a send came by. */
export interface Origin {
  readonly language: Language;
  send(frame: ServerFrame): void;
  close(reason: 'restart'): void;
}

export interface Asker {
  clientId: string;
  origin: Origin;
}

export type Answer<To extends Asker = Asker> = [To, Stored | Refusal];

function refuse({ origin, clientId }: Asker, refusal: Refusal): void {
  const body = refusal.toBody(origin.language);
  origin.send({ type: 'refused', clientId, ...body });
}

function deliver(
  { bus }: Context,
  { origin }: Asker,
  { row, communityId, news }: Stored,
  mask: CodeMask,
): void {
  const message = toMessage(row, mask);
  if (!news) return origin.send({ type: 'message', message });

  const { userId, language, unread, revision } = news.recipient;
  const lastText = mask.preview(row.text ?? '');
  const thread = { id: row.conversationId, communityId, unread, revision };
  bus.publish([row.senderId, userId], { type: 'message', message, lastText });
  bus.publish([userId], { type: 'unread', ...toUnreadCount(thread) });
  if (!news.wantsPush) return;
  const notification = buildNotification(
    {
      kind: 'message',
      id: row.id,
      communityId,
      targetId: row.conversationId,
      actorId: row.senderId,
      actorName: news.senderName,
    },
    { language, mask },
  );
  bus.publish([userId], { type: 'push', notification });
}

/** In order. It never rejects. */
export async function answerAll(
  ctx: Context,
  answers: Answer[],
): Promise<void> {
  const masks = new Map<string, CodeMask>();
  try {
    for (const [asker, answer] of answers) {
      if (answer instanceof Refusal) {
        refuse(asker, answer);
        continue;
      }
      const { communityId } = answer;
      const mask =
        masks.get(communityId) ??
        (await accessCodeMask(ctx, ctx.db, communityId));
      masks.set(communityId, mask);
      deliver(ctx, asker, answer, mask);
    }
  } catch (error) {
    toRefusal(error, ctx.log);
    // The rest are stored, and nobody knows.
    ctx.bus.emit('gap', null);
  }
}
