import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Announcer,
  Banner,
  EmptyState,
  errorText,
  ScrollScreen,
} from '~/common/ui';
import { useServices } from '~/services';

/** Opening the link changes nothing, as mail scanners open every link. The button does. */
export function UnsubscribeScreen({
  route,
  navigation,
}: ScreenProps<'Unsubscribe'>): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'unsubscribe' });
  const { api } = useServices();
  const token = route.params?.token;
  const turnOff = useMutation({
    mutationFn: (body: { token: string }) => api.call('unsubscribe', { body }),
  });
  const openApp = { label: t('openApp'), onPress: navigation.popToTop };

  return (
    <ScrollScreen title={t('title')}>
      {turnOff.error && (
        <Banner tone="danger" message={errorText(turnOff.error)} announced />
      )}
      {!token ? (
        <EmptyState
          icon="link-off"
          title={t('incomplete')}
          message={t('incompleteAdvice')}
          action={openApp}
        />
      ) : turnOff.isSuccess ? (
        <EmptyState
          icon="check"
          title={t('done')}
          message={t('undo')}
          action={openApp}
        />
      ) : (
        <EmptyState
          icon="notifications-off"
          title={t('question')}
          message={t('effect')}
          action={{
            label: t('confirm'),
            busy: turnOff.isPending,
            onPress: () => turnOff.mutate({ token }),
          }}
        />
      )}
      <Announcer text={turnOff.isSuccess ? t('done') : null} />
    </ScrollScreen>
  );
}
