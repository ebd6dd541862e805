import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { Loading, QueryView, ScrollScreen } from '~/common/ui';
import { useActiveCommunity, useOutboxItems } from '~/services';
import { NewsForm } from '../components/NewsForm';
import { useFeedItem } from '../hooks/useFeedItem';
import { editNews, postNews } from '../service/feedSync';

interface Target {
  communityId: string;
  itemId: string;
}

export function NewsFormScreen({
  route,
}: ScreenProps<'NewsForm'>): ReactElement {
  const { t } = useTranslation('feed');
  const { community } = useActiveCommunity();
  const itemId = route.params?.itemId;
  return (
    <ScrollScreen
      title={t(itemId ? 'form.edit' : 'post')}
      subtitle={community.name}>
      {itemId ? (
        <LatestVersion communityId={community.id} itemId={itemId} />
      ) : (
        <NewsForm communityId={community.id} />
      )}
    </ScrollScreen>
  );
}

/** Starts from what is still in the outbox, if anything is. A new post goes by its clientId. */
function LatestVersion({ communityId, itemId }: Target): ReactElement {
  const post = useOutboxItems(postNews).find(item => item.clientId === itemId);
  const edit = useOutboxItems(editNews).find(
    item => item.payload.itemId === itemId,
  );
  const [unsent] = useState(post ?? edit);
  if (!unsent)
    return <StoredVersion communityId={communityId} itemId={itemId} />;
  return (
    <NewsForm
      communityId={communityId}
      itemId={unsent.clientId === itemId ? undefined : itemId}
      unsentId={unsent.clientId}
      initial={unsent.payload.news}
      attachment={unsent.attachment}
    />
  );
}

function StoredVersion({ communityId, itemId }: Target): ReactElement {
  const query = useFeedItem(communityId, itemId);
  // A saved copy may predate another referent's edit, which saving would undo.
  const [startedOutdated] = useState(query.isFetching);
  if (startedOutdated && query.isFetching && !query.isFetchedAfterMount)
    return <Loading />;
  return (
    <QueryView query={query}>
      {({
        title,
        body,
        imageUrl,
        place,
        editedAt,
        eventLocalStart: eventStart,
      }) => (
        <NewsForm
          communityId={communityId}
          itemId={itemId}
          editedAt={editedAt}
          initial={{ title, body, imageUrl, place, eventStart }}
        />
      )}
    </QueryView>
  );
}
