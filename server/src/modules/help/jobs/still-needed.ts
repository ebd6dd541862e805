import { SECOND } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/database/database';
import type { Job } from '../../../platform/jobs';
import { accessCodeMask, mailMembers } from '../../notifications';
import { saveChange } from '../changes';
import { askIfStillNeeded } from '../notices';
import { requestColumns } from '../records';
import { t } from './texts';

async function remind(ctx: Context, tx: Tx, requestId: string): Promise<void> {
  const request = await tx
    .updateTable('helpRequests')
    .set({ remindAt: null })
    .where('id', '=', requestId)
    .where('remindAt', 'is not', null)
    .returning(requestColumns)
    .executeTakeFirst();
  if (request?.status !== 'open') return;
  // Screens that show it fetch it again, which also sets their clock right.
  await saveChange(ctx, tx, request, {});
  await askIfStillNeeded(ctx, tx, request);

  // A push reaches only an open app, and this one is not repeated.
  const { communityId, authorId } = request;
  const title = (await accessCodeMask(ctx, tx, communityId)).preview(
    request.title,
  );
  await mailMembers(ctx, tx, {
    communityId,
    toggle: 'notifyHelp',
    letters: [
      {
        userId: authorId,
        path: `/help/${requestId}`,
        compose: (language, community) => ({
          subject: t(language, 'stillNeeded.subject', { title }),
          text: t(language, 'stillNeeded.text', { title, community }),
        }),
      },
    ],
  });
}

/** Asks, once, the author of each request that has been open for 48 hours. */
export const stillNeededJob: Job = {
  name: 'help still needed',
  everyMs: 15 * SECOND,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('helpRequests')
      .select('id')
      .where('remindAt', '<=', ctx.clock.now())
      .execute();
    for (const { id } of due) await ctx.transaction(tx => remind(ctx, tx, id));
  },
};
