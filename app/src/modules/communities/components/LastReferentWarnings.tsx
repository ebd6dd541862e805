import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '~/common/ui';
import { useMemberships } from '~/services';
import { isLastReferent } from '../utils/isLastReferent';

/** One warning for each community that would be left without a referent. */
export function LastReferentWarnings(): ReactElement[] {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  return useMemberships()
    .filter(isLastReferent)
    .map(({ community: { id, name } }) => (
      <Banner
        key={id}
        tone="warning"
        title={t('leave.lastTitle')}
        message={t('leave.lastMessage', { name })}>
        <Button
          compact
          variant="outlined"
          tone="neutral"
          label={t('leave.handOver')}
          onPress={() => navigation.navigate('Handover', { communityId: id })}
        />
      </Banner>
    ));
}
