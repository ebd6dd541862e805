import type { FeedItem } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Card, IconButton } from '~/common/ui';
import { useRowTranslation } from '~/i18n';
import { useItemActions } from '../hooks/useItemActions';
import { useUnsentChange } from '../hooks/useUnsentChange';
import { ChangeNotice } from './ChangeNotice';
import { ItemAuthor } from './ItemAuthor';
import { ItemContent } from './ItemContent';

export const NewsCard = memo(function NewsCard({
  item,
}: {
  item: FeedItem;
}): ReactElement {
  const t = useRowTranslation('feed');
  const navigation = useNavigation();
  const { openMenu } = useItemActions(item);
  const change = useUnsentChange(item.id);
  return (
    <Card
      author={<ItemAuthor item={item} />}
      action={
        openMenu && (
          <IconButton
            icon="more-horiz"
            color="muted"
            label={t('options', { title: item.title })}
            onPress={openMenu}
          />
        )
      }
      footer={change && <ChangeNotice itemId={item.id} {...change} />}
      onPress={() => navigation.navigate('FeedItem', { itemId: item.id })}>
      <ItemContent item={item} />
    </Card>
  );
});
