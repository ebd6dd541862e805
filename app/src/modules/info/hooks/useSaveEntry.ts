import type { InfoEntryInput } from '@doorstep/contract';
import { useServices, type LocalFile } from '~/services';
import { addEntry, editEntry } from '../service/infoSync';
import type { ShownEntry } from './useShownEntries';

type SaveEntry = (
  entry: InfoEntryInput,
  attachment: LocalFile | null,
) => Promise<void>;

/** Queues a new entry or an edit, in place of any that is still unsent. */
export function useSaveEntry(
  communityId: string,
  shown: ShownEntry | undefined,
): SaveEntry {
  const { outbox, api } = useServices();
  return async (entry, attachment) => {
    if (!shown) {
      await outbox.add(addEntry, { communityId, entry }, { attachment });
      return;
    }
    const { id, unsent } = shown;
    let entryId = id;
    if (unsent?.change === 'add') {
      const outcome = await outbox.edit(
        addEntry,
        id,
        { communityId, entry },
        { attachment },
      );
      if (outcome === 'edited') return;
      const receipt = await api.call('getReceipt', {
        params: { clientId: id },
      });
      entryId = receipt.id ?? id;
    }
    await outbox.add(
      editEntry,
      { communityId, entryId, entry },
      { attachment },
    );
    // Last, as the attachment may be the earlier item's copy.
    if (unsent && unsent.change !== 'add')
      await outbox.discard(unsent.item.clientId);
  };
}
