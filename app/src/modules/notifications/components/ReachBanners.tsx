import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { useAuthOptions } from '~/modules/accounts';
import { useDraft, useMe, usePushPermission } from '~/services';
import { PermissionBanner } from './PermissionBanner';

/** Says when alerts may not reach this person. Each reason can be put away once read. */
export function ReachBanners(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const permission = usePushPermission().status;
  const sendsMail = useAuthOptions().data?.mail;
  const { emailConfirmed } = useMe();
  const [dismissed, setDismissed] = useDraft<string[]>(
    ['dismissedBanners'],
    [],
  );
  const mailGap =
    sendsMail === false
      ? 'noMail'
      : sendsMail && !emailConfirmed
        ? 'unconfirmed'
        : null;

  return (
    <>
      {!dismissed.includes(permission) && (
        <PermissionBanner
          onDismiss={() => setDismissed([...dismissed, permission])}
        />
      )}
      {mailGap && !dismissed.includes(mailGap) && (
        <Banner
          tone="neutral"
          icon="unsubscribe"
          message={t(mailGap)}
          onPress={
            sendsMail ? () => navigation.navigate('ConfirmAddress') : undefined
          }
          onDismiss={() => setDismissed([...dismissed, mailGap])}
        />
      )}
    </>
  );
}
