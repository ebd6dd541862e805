import type { InfoEntryInput } from '@doorstep/contract';
import { rewriteQueued, useServices, type LocalFile } from '~/services';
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
  const services = useServices();
  const { outbox } = services;
  return async (entry, attachment) => {
    if (!shown) {
      await outbox.add(addEntry, { communityId, entry }, { attachment });
      return;
    }
    const { id, unsent } = shown;
    const entryId =
      unsent?.change === 'add'
        ? await rewriteQueued(
            services,
            addEntry,
            id,
            { communityId, entry },
            attachment,
          )
        : id;
    if (entryId === null) return;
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
