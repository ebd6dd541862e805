import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollScreen } from '~/common/ui';
import { useRefusedItems } from '~/services';
import { RefusedItem } from '../components/RefusedItem';

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation('unsent');
  const items = useRefusedItems();
  return (
    <ScrollScreen title={t('title')}>
      {items.map(item => (
        <RefusedItem key={item.clientId} item={item} />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon="check-circle-outline"
          title={t('empty')}
          message={t('emptyHint')}
        />
      )}
    </ScrollScreen>
  );
}
