import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { useRefusedItems } from '~/services';

/** A refusal may come long after its screen was left, or once that screen is out of reach. */
export function UnsentBanner(): ReactElement | null {
  const { t } = useTranslation('unsent');
  const navigation = useNavigation();
  const count = useRefusedItems().length;
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      message={t('banner', { count })}
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}
