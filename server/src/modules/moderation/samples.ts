import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { listOpenRequests } from '../help';
import { fileReport } from './reports';

export async function addSamples(
  ctx: Context,
  { communityId, memberIds }: Sample,
): Promise<void> {
  const requests = await listOpenRequests(ctx, communityId, {
    before: null,
    limit: 1,
  });
  for (const request of requests) {
    await fileReport(ctx, memberIds[1], {
      clientId: randomUUID(),
      targetType: 'help',
      targetId: request.id,
      reason:
        'The building rules allow no drilling after 7 pm. Could a referent have a word?',
    });
  }
}
