import {
  infoSortKey,
  type InfoEntry,
  type InfoEntryInput,
} from '@doorstep/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import {
  communityKey,
  defineOutboxKind,
  refreshQueries,
  type ItemSummary,
  type SyncModule,
} from '~/services';

export function infoKey(communityId: string): QueryKey {
  return communityKey(communityId, 'info');
}

function store(
  queryClient: QueryClient,
  communityId: string,
  id: string,
  entry: InfoEntry | null,
): void {
  queryClient.setQueryData<InfoEntry[]>(infoKey(communityId), entries =>
    entries
      ?.filter(other => other.id !== id)
      .concat(entry ?? [])
      .sort((a, b) => (infoSortKey(a) < infoSortKey(b) ? -1 : 1)),
  );
  void refreshQueries(queryClient, infoKey(communityId));
}

export interface NewEntry {
  communityId: string;
  entry: InfoEntryInput;
}

export interface EntryTarget {
  communityId: string;
  entryId: string;
}

const lane = ({ entryId }: EntryTarget): string => `info:${entryId}`;

// An access code is shown only on a tap, in Info.
const summary = ({ communityId, entry }: NewEntry): ItemSummary => ({
  communityId,
  typed: [
    entry.title,
    entry.section === 'codes' ? null : entry.body,
    entry.phone,
  ],
});

export const addEntry = defineOutboxKind<NewEntry>({
  name: 'info.add',
  summary,
  async send({ clientId, payload, uploaded }, { api, queryClient }) {
    const { communityId, entry } = payload;
    const saved = await api.call('createInfo', {
      params: { communityId },
      body: { ...entry, clientId, fileUrl: uploaded?.url },
    });
    store(queryClient, communityId, saved.id, saved);
  },
});

export const editEntry = defineOutboxKind<NewEntry & EntryTarget>({
  name: 'info.edit',
  summary,
  repeatable: true,
  lane,
  async send({ payload, uploaded }, { api, queryClient }) {
    const { communityId, entryId, entry } = payload;
    const saved = await api.call('updateInfo', {
      params: { entryId },
      body: { ...entry, fileUrl: uploaded?.url ?? entry.fileUrl },
    });
    store(queryClient, communityId, entryId, saved);
  },
});

export const deleteEntry = defineOutboxKind<EntryTarget>({
  name: 'info.delete',
  summary: ({ communityId }) => ({ communityId }),
  repeatable: true,
  lane,
  async send({ payload: { communityId, entryId } }, { api, queryClient }) {
    await api.call('deleteInfo', { params: { entryId } });
    store(queryClient, communityId, entryId, null);
  },
});

export const infoSync: SyncModule = {
  outbox: [addEntry, editEntry, deleteEntry],
  frames: {
    changed({ topic, communityId }, { queryClient }) {
      if (topic === 'info' && communityId) {
        void refreshQueries(queryClient, infoKey(communityId));
      }
    },
  },
};
