import type { FeedItem } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { Badge, Inline, LinkedText, Photo, Text } from '~/common/ui';
import { useDates, useRowTranslation } from '~/i18n';
import { useActiveCommunity, useServices } from '~/services';
import { describeStart, isPast } from '../utils/eventTime';
import { Fact } from './Fact';

/** All that is under the author: an excerpt on a card, or `whole` in the detail. */
export function ItemContent({
  item,
  whole,
}: {
  item: FeedItem;
  whole?: boolean;
}): ReactElement {
  const t = useRowTranslation('feed');
  const dates = useDates();
  const { clock } = useServices();
  const { timeZone } = useActiveCommunity().community;
  const { kind, title, body, category, eventStart, place, imageUrl } = item;
  const past =
    eventStart !== null && isPast(dates, eventStart, timeZone, clock.now());

  return (
    <>
      {kind !== 'help' && (kind !== 'news' || category) ? (
        <Inline>
          <Badge
            tone={past ? 'neutral' : 'accent'}
            label={t(past ? 'past' : `kinds.${kind}`)}
          />
          {category ? <Badge label={category} /> : null}
        </Inline>
      ) : null}
      <Text
        variant={whole ? 'title' : 'subheading'}
        heading={whole ? 2 : undefined}>
        {title}
      </Text>
      {eventStart ? (
        <Fact icon="event" text={describeStart(dates, eventStart, timeZone)} />
      ) : null}
      {place ? <Fact icon="place" text={place} /> : null}
      {body && whole ? <LinkedText selectable>{body}</LinkedText> : null}
      {body && !whole ? <Text numberOfLines={4}>{body}</Text> : null}
      {imageUrl ? <Photo url={imageUrl} inert={!whole} /> : null}
    </>
  );
}
