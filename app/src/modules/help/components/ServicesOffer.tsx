import type { HelpRequest } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '~/common/ui';
import { useMe } from '~/services';
import { useHasWaitedLong } from '../hooks/useHasWaitedLong';

/** The fallback for a request that is still open after 48 hours. */
export function ServicesOffer({
  request,
}: {
  request: HelpRequest;
}): ReactElement | null {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const me = useMe();
  if (!useHasWaitedLong(request)) return null;
  return (
    <Banner
      icon="storefront"
      title={request.authorId === me.id ? t('services.stillNeeded') : undefined}
      message={t('services.offer')}>
      <Button
        compact
        variant="outlined"
        label={t('services.browse')}
        onPress={() =>
          navigation.navigate('Services', {
            communityId: request.communityId,
            words: request.title,
          })
        }
      />
    </Banner>
  );
}
