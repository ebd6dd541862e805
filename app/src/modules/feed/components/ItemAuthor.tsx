import type { FeedItem } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { AuthorLine, usePersonName } from '~/common/ui';
import { useRowTranslation } from '~/i18n';
import { useActiveCommunity } from '~/services';

/** A referent signs community news; the editor's items speak for their place. */
export function ItemAuthor({ item }: { item: FeedItem }): ReactElement {
  const t = useRowTranslation('feed');
  const nameOf = usePersonName();
  const { community } = useActiveCommunity();
  const { author, scope } = item;
  const byline = { time: item.createdAt, detail: t(`filters.${scope}`) };
  if (author)
    return (
      <AuthorLine
        {...byline}
        name={nameOf(author)}
        photoUrl={author.photoUrl}
      />
    );
  if (scope === 'city')
    return (
      <AuthorLine {...byline} name={community.city} icon="location-city" />
    );
  return (
    <AuthorLine
      {...byline}
      name={community.neighbourhood}
      icon="holiday-village"
    />
  );
}
