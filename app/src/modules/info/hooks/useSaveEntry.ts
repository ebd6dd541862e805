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
    let entryId: string | null = shown.id;
    if (shown.unsent?.change === 'add') {
      const outcome = await outbox.edit(
        addEntry,
        shown.id,
        { communityId, entry },
        { attachment },
      );
      if (outcome === 'edited') return;
      entryId = (
        await api.call('getReceipt', { params: { clientId: shown.id } })
      ).id;
    } else if (shown.unsent) {
      await outbox.discard(shown.unsent.item.clientId);
    }
    if (entryId)
      await outbox.add(
        editEntry,
        { communityId, entryId, entry },
        { attachment },
      );
  };
}
