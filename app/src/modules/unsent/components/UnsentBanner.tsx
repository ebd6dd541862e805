import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { useRefusedItems } from '~/services';

/** A refusal may come long after its screen was left, or once that screen is out of reach. */
export function UnsentBanner(): ReactElement | null {
  const { t } = useTranslation('unsent');
  const navigation = useNavigation();
  const items = useRefusedItems();
  if (items.length === 0) return null;
  const holdsAlert = items.some(item => item.kind === 'alerts.raise');
  return (
    <Banner
      tone="danger"
      title={holdsAlert ? t('alert') : undefined}
      message={t('banner', { count: items.length })}
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}
