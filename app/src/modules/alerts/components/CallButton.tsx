import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, unbroken } from '~/common/ui';
import { dialLink } from '~/modules/info';
import { openExternal } from '~/services';

interface Props {
  number: string;
  /** Without a name, it is the emergency number. */
  name?: string;
}

export function CallButton({ number, name }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Button
      compact
      icon="call"
      variant={name ? 'outlined' : 'filled'}
      tone={name ? 'neutral' : 'danger'}
      label={
        name
          ? t('emergency.callContact', { name, number: unbroken(number) })
          : t('emergency.call', { number })
      }
      onPress={() => void openExternal(dialLink(number))}
    />
  );
}
