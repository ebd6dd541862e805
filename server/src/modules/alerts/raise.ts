import { type Alert, limits, type RouteBody } from '@doorstep/contract';
import { HOUR, SECOND } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { claimClientId } from '../accounts';
import { accessCommunity } from '../communities';
import { attachFile } from '../files';
import { notify } from '../notifications';
import type { AlertRow } from './access';
import { countRaisedAfter, findByClientId } from './queries';
import { announceAlert, presentAlert } from './records';

export function raiseAlert(
  ctx: Context,
  authorId: string,
  communityId: string,
  input: RouteBody<'raiseAlert'>,
): Promise<Alert> {
  const { clientId, category, audience, photoUrl } = input;
  return ctx.transaction(async tx => {
    // This locks the author's membership, so their alerts are counted one at a time.
    const { community } = await accessCommunity(tx, authorId, communityId);
    const stored = await findByClientId(tx, authorId, clientId);
    if (stored?.communityId === communityId)
      return presentAlert(ctx, tx, stored);
    await claimClientId(tx, authorId, clientId);

    if (audience === 'referent' && community.referentCount === 0)
      throw new Refusal('no_referent');
    const now = ctx.clock.now();
    if (
      (await countRaisedAfter(tx, authorId, communityId, now - HOUR)) >=
      limits.alertsPerHour
    ) {
      // No `retryAfter`: the app would then send it by itself, perhaps an hour late.
      throw new Refusal('alert_limit', {
        values: {
          max: limits.alertsPerHour,
          emergencyNumber: community.emergencyNumber,
        },
      });
    }

    const waited = (input.waitedSeconds ?? 0) * SECOND;
    const row: AlertRow = {
      id: newId(),
      clientId,
      communityId,
      authorId,
      category,
      description: input.description ?? '',
      photoUrl: photoUrl ?? null,
      audience,
      status: 'active',
      resolved: 0,
      note: null,
      raisedAt: waited > limits.lateAlertMs ? now - waited : null,
      createdAt: now,
      updatedAt: now,
    };
    const inserted = await tx
      .insertInto('alerts')
      .values(row)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) throw new Refusal('client_id_reused');
    if (photoUrl)
      await attachFile(ctx, tx, { type: 'alert', id: row.id }, photoUrl, {
        ownerId: authorId,
      });

    // The alert goes first, so that it is on the device when its notification is tapped.
    const alert = await announceAlert(ctx, tx, row);
    await notify(ctx, tx, {
      id: row.id,
      kind: 'alert',
      category,
      communityId,
      targetId: row.id,
      to: audience === 'all' ? 'members' : 'referents',
      except: [authorId],
    });
    return alert;
  });
}
