import { type Alert, canMoveAlert, type RouteBody } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import { flag } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { attachFile } from '../files';
import { notify } from '../notifications';
import { accessAlert, type AlertRow } from './access';
import { announceAlert, presentAlert } from './records';

async function saveChange(
  ctx: Context,
  tx: Tx,
  alert: AlertRow,
  change: Partial<AlertRow>,
): Promise<Alert> {
  // Always later than the last change: the app keeps the copy with the latest stamp.
  const updatedAt = Math.max(ctx.clock.now(), alert.updatedAt + 1);
  await tx
    .updateTable('alerts')
    .set({ ...change, updatedAt })
    .where('id', '=', alert.id)
    .execute();
  return announceAlert(ctx, tx, { ...alert, ...change, updatedAt });
}

export function updateAlert(
  ctx: Context,
  userId: string,
  alertId: string,
  change: RouteBody<'updateAlert'>,
): Promise<Alert> {
  return ctx.transaction(async tx => {
    const { alert, isReferent } = await accessAlert(tx, userId, alertId);
    if (!isReferent) throw new Refusal('referents_only');
    const { status, note = alert.note } = change;
    if (!canMoveAlert(alert.status, status)) throw new Refusal('alert_status');
    if (status === alert.status && note === alert.note)
      return presentAlert(ctx, tx, alert);

    const saved = await saveChange(ctx, tx, alert, {
      status,
      note,
      resolved: flag(status === 'resolved'),
    });
    if (status !== alert.status && status !== 'active') {
      await notify(ctx, tx, {
        id: `${alertId}:${status}`,
        kind: 'alert_status',
        category: alert.category,
        status,
        communityId: alert.communityId,
        targetId: alertId,
        to: [alert.authorId],
        except: [userId],
      });
    }
    return saved;
  });
}

export function attachAlertPhoto(
  ctx: Context,
  userId: string,
  alertId: string,
  photoUrl: string,
): Promise<Alert> {
  return ctx.transaction(async tx => {
    const { alert } = await accessAlert(tx, userId, alertId);
    if (alert.authorId !== userId) throw new Refusal('author_only');
    if (alert.photoUrl === photoUrl) return presentAlert(ctx, tx, alert);
    await attachFile(ctx, tx, { type: 'alert', id: alertId }, photoUrl, {
      ownerId: userId,
    });
    return saveChange(ctx, tx, alert, { photoUrl });
  });
}
