import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorLine, Card, OutboxNotice } from '~/common/ui';
import { useMe, type OutboxItem } from '~/services';
import type { NewRequest } from '../types';
import { RequestPreview } from './RequestPreview';

/** A request that only this device knows of so far. */
export function QueuedRequestCard({
  item,
}: {
  item: OutboxItem<NewRequest>;
}): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const me = useMe();
  const { type, title, body } = item.payload;
  return (
    <Card
      author={
        <AuthorLine
          name={me.displayName}
          photoUrl={me.photoUrl}
          detail={t(`types.${type}`)}
        />
      }
      footer={
        <OutboxNotice
          item={item}
          onEdit={() =>
            navigation.navigate('HelpNew', { clientId: item.clientId })
          }
        />
      }>
      <RequestPreview
        title={title}
        body={body}
        localUri={item.attachment?.uri}
      />
    </Card>
  );
}
