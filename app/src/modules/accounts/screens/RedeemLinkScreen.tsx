import { routes } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Banner,
  Button,
  FormSubmit,
  Intro,
  ScrollScreen,
  useSchemaForm,
} from '~/common/ui';
import { useServices, useSession } from '~/services';
import { useStartSession } from '../hooks/useStartSession';

/** Only the button spends the link: mail scanners open links too. */
export function RedeemLinkScreen({
  navigation,
  route,
}: ScreenProps<'RedeemLink'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { api } = useServices();
  const { user } = useSession();
  const startSession = useStartSession();
  const form = useSchemaForm(routes.redeemLink.body, {});
  const submit = form.submitWith(async () =>
    startSession(
      await api.call('redeemLink', { body: { token: route.params?.token } }),
    ),
  );
  return (
    <ScrollScreen title={t('signIn.action')}>
      {user && (
        <Banner
          message={t('redeem.alreadySignedIn', { address: user.email })}
        />
      )}
      <Intro title={t('redeem.title')} message={t('redeem.intro')} />
      <FormSubmit form={form} label={t('redeem.action')} onPress={submit}>
        <Button
          variant="plain"
          label={t('link.askAgain')}
          onPress={() => navigation.replace('RequestLink')}
        />
      </FormSubmit>
    </ScrollScreen>
  );
}
