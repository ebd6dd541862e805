import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { updateAlert } from './changes';
import { raiseAlert } from './raise';

export async function addSamples(
  ctx: Context,
  { communityId, referentId, memberIds }: Sample,
): Promise<void> {
  const leak = await raiseAlert(ctx, memberIds[3], communityId, {
    clientId: randomUUID(),
    category: 'water_leak',
    audience: 'all',
    description: 'Water is running down the wall of the bike room.',
  });
  await updateAlert(ctx, referentId, leak.id, {
    status: 'resolved',
    note: 'The plumber replaced a joint. The floor is dry again.',
  });

  const door = await raiseAlert(ctx, memberIds[4], communityId, {
    clientId: randomUUID(),
    category: 'security',
    audience: 'referent',
    description: 'The cellar door no longer locks behind you.',
  });
  await updateAlert(ctx, referentId, door.id, {
    status: 'resolved',
    note: 'The latch is repaired.',
  });

  const lift = await raiseAlert(ctx, memberIds[2], communityId, {
    clientId: randomUUID(),
    category: 'lift',
    audience: 'all',
    description:
      'The lift is stuck on the third floor with its doors open. Nobody is inside.',
  });
  await updateAlert(ctx, referentId, lift.id, {
    status: 'acknowledged',
    note: 'The engineer is coming today. Please take the stairs.',
  });
}
