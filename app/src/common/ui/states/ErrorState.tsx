import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { errorCode, errorText, isGone } from './errorText';
import { GoneState } from './GoneState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content that could not be loaded: offline, gone or failed. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('retry'), onPress: onRetry };
  if (isGone(error)) return <GoneState />;
  if (errorCode(error) === 'offline')
    return (
      <EmptyState
        icon="cloud-off"
        title={t('offline.title')}
        message={t('offline.message')}
        action={action}
      />
    );
  return (
    <EmptyState
      icon="error-outline"
      title={t('loadFailed')}
      message={errorText(error)}
      action={action}
      announced
    />
  );
}
