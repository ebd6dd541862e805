import {
  infoSortKey,
  type InfoEntry,
  type InfoEntryInput,
} from '@doorstep/contract';
import { useMemo } from 'react';
import { useOutboxItems, type OutboxItem } from '~/services';
import { addEntry, deleteEntry, editEntry } from '../service/infoSync';

/** An entry as its referent last left it, whether or not the server knows yet. */
export interface ShownEntry {
  /** The stored entry's id, or a new one's clientId. */
  id: string;
  values: InfoEntryInput;
  fileName: string | null;
  stored: InfoEntry | null;
  unsent: {
    change: 'add' | 'edit' | 'delete';
    item: OutboxItem<unknown>;
  } | null;
}

function sortKey({ values, stored }: ShownEntry): string {
  // New entries follow the stored ones, whose ids are hexadecimal.
  return infoSortKey({
    id: stored?.id ?? 'z',
    section: values.section,
    weekday: values.weekday ?? null,
  });
}

export function useShownEntries(
  communityId: string,
  entries: InfoEntry[] | undefined,
): ShownEntry[] {
  const additions = useOutboxItems(addEntry);
  const edits = useOutboxItems(editEntry);
  const deletions = useOutboxItems(deleteEntry);

  return useMemo(() => {
    const shown = (entries ?? []).map((stored): ShownEntry => {
      const { id, fileName } = stored;
      const deletion = deletions.find(item => item.payload.entryId === id);
      const edit = edits.filter(item => item.payload.entryId === id).pop();
      if (deletion || !edit) {
        const unsent = deletion
          ? { change: 'delete' as const, item: deletion }
          : null;
        return { id, values: stored, fileName, stored, unsent };
      }
      const values = edit.payload.entry;
      return {
        id,
        values,
        fileName: edit.attachment?.name ?? (values.fileUrl ? fileName : null),
        stored,
        unsent: { change: 'edit', item: edit },
      };
    });
    for (const item of additions) {
      if (item.payload.communityId !== communityId) continue;
      if (entries?.some(entry => entry.clientId === item.clientId)) continue;
      shown.push({
        id: item.clientId,
        values: item.payload.entry,
        fileName: item.attachment?.name ?? null,
        stored: null,
        unsent: { change: 'add', item },
      });
    }
    return shown.sort(
      (a, b) =>
        Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b)),
    );
  }, [communityId, entries, additions, edits, deletions]);
}
