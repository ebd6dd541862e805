import type { NewsInput } from '@doorstep/contract';
import { useServices, type LocalFile } from '~/services';
import { editNews, postNews } from '../service/feedSync';

/** The post being edited, and the unsent version of it that a save replaces. */
export interface EditTarget {
  itemId?: string;
  unsentId?: string;
}

type SaveNews = (
  news: NewsInput,
  attachment: LocalFile | null,
) => Promise<void>;

export function useSaveNews(communityId: string, target: EditTarget): SaveNews {
  const { outbox, api } = useServices();
  return async (news, attachment) => {
    const { unsentId } = target;
    let itemId = target.itemId ?? null;
    if (unsentId && !itemId) {
      const outcome = await outbox.edit(
        postNews,
        unsentId,
        { communityId, news },
        { attachment },
      );
      if (outcome === 'edited') return;
      itemId = (
        await api.call('getReceipt', { params: { clientId: unsentId } })
      ).id;
    }
    if (itemId)
      await outbox.add(editNews, { communityId, itemId, news }, { attachment });
    else await outbox.add(postNews, { communityId, news }, { attachment });
    // Last, as the attachment may be the earlier edit's copy.
    if (unsentId && target.itemId) await outbox.discard(unsentId);
  };
}
