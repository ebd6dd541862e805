import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Stands in for a record that was deleted, or is no longer this person's to read. */
export function GoneState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('gone.title')}
      message={t('gone.message')}
    />
  );
}
