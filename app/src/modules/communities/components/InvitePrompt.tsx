import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { useActiveCommunity } from '~/services';

/** A founder's next step, which otherwise hides behind the Admin icon. */
export function InvitePrompt(): ReactElement | null {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  const { community, membership } = useActiveCommunity();
  if (membership.role !== 'referent' || community.memberCount > 1) return null;
  return (
    <Banner
      icon="group-add"
      title={t('alone.title')}
      message={t('alone.message')}
      onPress={() => navigation.navigate('AdminCodes')}
    />
  );
}
