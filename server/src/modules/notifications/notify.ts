import { languages, type NotificationKind } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import type { Toggle } from '../../platform/database/tables/notifications';
import { findCommunity } from '../communities';
import { accessCodeMask } from './access-codes';
import { buildNotification, type Happening, notificationId } from './build';
import { mailAlert } from './mails';
import { type Audience, findRecipients } from './recipients';

export type Notice = Happening & { to: Audience; except?: string[] };

const TOGGLES: Record<NotificationKind, Toggle | null> = {
  help_request: 'notifyHelp',
  help_reply: 'notifyHelp',
  help_thanks: 'notifyHelp',
  help_still_needed: 'notifyHelp',
  message: 'notifyMessages',
  news: 'notifyNews',
  alert: null,
  alert_status: null,
  // A report is a member writing to the referents.
  report: 'notifyMessages',
};

/** False where it was recorded before. */
async function record(ctx: Context, tx: Tx, notice: Notice): Promise<boolean> {
  const recorded = await tx
    .insertInto('notifications')
    .values({
      id: notificationId(notice),
      communityId: notice.communityId,
      createdAt: ctx.clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return recorded !== undefined;
}

/**
 * Pushes once the transaction commits, and mails an alert too. Returns who is
 * notified: nobody, for a repeat.
 */
export async function notify(
  ctx: Context,
  tx: Tx,
  notice: Notice,
): Promise<string[]> {
  const { communityId, kind, to } = notice;
  if (to.length === 0 || !(await record(ctx, tx, notice))) return [];
  const excepted = new Set(notice.except);
  const recipients = (
    await findRecipients(tx, communityId, to, TOGGLES[kind])
  ).filter(({ userId }) => !excepted.has(userId));
  const community = recipients[0] && (await findCommunity(tx, communityId));
  if (!community) return [];

  const mask = await accessCodeMask(ctx, tx, communityId);
  for (const language of languages) {
    const userIds = recipients
      .filter(recipient => recipient.language === language)
      .map(recipient => recipient.userId);
    const setting = { language, communityName: community.name, mask };
    const notification = buildNotification(notice, setting);
    tx.afterCommit(() =>
      ctx.bus.publish(userIds, { type: 'push', notification }),
    );
  }
  if (notice.kind === 'alert') {
    await mailAlert(ctx, tx, notice, community, recipients);
  }
  return recipients.map(recipient => recipient.userId);
}
