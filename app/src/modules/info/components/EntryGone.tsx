import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/common/ui';

export function EntryGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('gone.title')}
      message={t('gone.message')}
    />
  );
}
