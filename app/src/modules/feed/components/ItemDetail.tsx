import type { FeedItem } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ScrollScreen, Stack, Text } from '~/common/ui';
import { useItemActions } from '../hooks/useItemActions';
import { useUnsentChange } from '../hooks/useUnsentChange';
import { ChangeNotice } from './ChangeNotice';
import { ItemAuthor } from './ItemAuthor';
import { ItemContent } from './ItemContent';

export function ItemDetail({
  item,
  isCut,
}: {
  item: FeedItem;
  isCut: boolean;
}): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { messageAuthor, openMenu } = useItemActions(item, navigation.goBack);
  const change = useUnsentChange(item.id);
  return (
    <ScrollScreen
      title={t(`kinds.${item.kind === 'help' ? 'news' : item.kind}`)}
      actions={
        openMenu && (
          <IconButton
            icon="more-horiz"
            label={t('options', { title: item.title })}
            onPress={openMenu}
          />
        )
      }>
      <Stack padded>
        <ItemAuthor item={item} />
        {change && <ChangeNotice itemId={item.id} {...change} />}
        <ItemContent item={item} whole />
        {isCut && (
          <Text variant="small" color="muted">
            {t('excerptOnly')}
          </Text>
        )}
        {messageAuthor && (
          <Button
            compact
            variant="outlined"
            icon="chat-bubble-outline"
            label={t('message')}
            aria-label={t('messageTo', { name: item.author?.displayName })}
            onPress={messageAuthor}
          />
        )}
      </Stack>
    </ScrollScreen>
  );
}
