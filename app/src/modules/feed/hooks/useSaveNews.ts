import type { NewsInput } from '@doorstep/contract';
import { rewriteQueued, useServices, type LocalFile } from '~/services';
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
  const services = useServices();
  const { outbox } = services;
  return async (news, attachment) => {
    const { unsentId } = target;
    const post = { communityId, news };
    if (!unsentId && !target.itemId)
      return void (await outbox.add(postNews, post, { attachment }));
    const itemId =
      target.itemId ??
      (unsentId &&
        (await rewriteQueued(services, postNews, unsentId, post, attachment)));
    if (itemId) await outbox.add(editNews, { ...post, itemId }, { attachment });
    // Last, as the attachment may be the earlier edit's copy.
    if (unsentId && target.itemId) await outbox.discard(unsentId);
  };
}
