import type { LocalFile } from '../device/types';
import type { OutboxKind, Services } from '../types';

/**
 * Rewrites a new record that was queued. If it has reached the server
 * meanwhile, gives its id instead, for the caller to edit it there.
 */
export async function rewriteQueued<Payload>(
  { outbox, api }: Pick<Services, 'outbox' | 'api'>,
  kind: OutboxKind<Payload>,
  clientId: string,
  payload: Payload,
  attachment?: LocalFile | null,
): Promise<string | null> {
  const outcome = await outbox.edit(kind, clientId, payload, { attachment });
  if (outcome === 'edited') return null;
  const { id } = await api.call('getReceipt', { params: { clientId } });
  // Neither queued nor on the server: it was discarded in another tab.
  if (id === null) await outbox.add(kind, payload, { attachment });
  return id;
}
