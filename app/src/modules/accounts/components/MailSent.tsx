import { limits } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Inline, useToast } from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';

interface Props {
  address: string;
  /** For a form whose other fields the link would leave behind. */
  codeOnly?: boolean;
  onResend: () => Promise<unknown>;
  onChangeAddress?: () => void;
}

export function MailSent({
  address,
  codeOnly,
  onResend,
  onChangeAddress,
}: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const toast = useToast();
  const resend = useAttempt(() =>
    onResend().then(() => toast(t('mail.resent'))),
  );
  return (
    <Banner
      announced
      icon="mail-outline"
      title={t('mail.title')}
      message={t(codeOnly ? 'mail.codeOnly' : 'mail.message', {
        address,
        minutes: limits.linkLifeMs / 60_000,
      })}>
      <Inline>
        <Button
          compact
          variant="outlined"
          label={t('mail.resend')}
          busy={resend.busy}
          onPress={resend.run}
        />
        {onChangeAddress && (
          <Button
            compact
            variant="outlined"
            label={t('mail.changeAddress')}
            onPress={onChangeAddress}
          />
        )}
      </Inline>
    </Banner>
  );
}
