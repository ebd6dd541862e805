import en from '../../../locales/en/moderation.json' with { type: 'json' };
import fr from '../../../locales/fr/moderation.json' with { type: 'json' };
import { DAY } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { defineTexts } from '../../platform/texts';
import {
  type Letter,
  mailMembers,
  notify,
  reportsPlace,
} from '../notifications';
import { type ReportRow, reviewersOf } from './access';

const t = defineTexts({ en, fr });

/** Tells the referents who may review it, and nothing of who reported what. */
export async function notifyOfReport(
  ctx: Context,
  tx: Tx,
  { id, communityId, authorId, reporterId, createdAt }: ReportRow,
): Promise<void> {
  if (!communityId) return;
  const told = await notify(ctx, tx, {
    kind: 'report',
    id,
    communityId,
    targetId: id,
    to: await reviewersOf(tx, communityId, authorId),
    except: [reporterId],
  });
  // Whoever has another of the past day still to review gets no second mail.
  const waiting = await tx
    .selectFrom('reports')
    .select(['authorId', 'reporterId'])
    .distinct()
    .where('communityId', '=', communityId)
    .where('handled', '=', 0)
    .where('createdAt', '>', createdAt - DAY)
    .where('id', '!=', id)
    .execute();
  const letters = told
    .filter(userId =>
      waiting.every(other =>
        [other.authorId, other.reporterId].includes(userId),
      ),
    )
    .map((userId): Letter => ({
      userId,
      path: reportsPlace,
      compose: (language, community) => ({
        subject: t(language, 'subject', { community }),
        text: t(language, 'text', { community }),
      }),
    }));
  await mailMembers(ctx, tx, {
    communityId,
    toggle: 'notifyMessages',
    letters,
  });
}
