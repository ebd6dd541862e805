import { useOutboxItems, type OutboxItem } from '~/services';
import { editNews, hideNews } from '../service/feedSync';

/** An edit or a hiding of this post that the server has yet to confirm. */
export function useUnsentChange(
  itemId: string,
): { item: OutboxItem<unknown>; isEdit: boolean } | null {
  const edits = useOutboxItems(editNews);
  const hidings = useOutboxItems(hideNews);
  const hiding = hidings.find(({ payload }) => payload.itemId === itemId);
  const item = hiding ?? edits.find(({ payload }) => payload.itemId === itemId);
  return item ? { item, isEdit: !hiding } : null;
}
