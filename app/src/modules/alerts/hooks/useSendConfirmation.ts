import type { AlertInput, Residence } from '@doorstep/contract';
import { useTranslation } from 'react-i18next';
import { useSheets } from '~/common/ui';
import { whoIsTold } from '../utils/whoIsTold';

/** Asks before an alert goes out, naming the building and who will be told. */
export function useSendConfirmation(): (
  alert: AlertInput,
  residence: Residence,
  hasPhoto: boolean,
) => Promise<boolean> {
  const { t } = useTranslation('alerts');
  const { confirm } = useSheets();
  return (alert, residence, hasPhoto) => {
    const what = t('confirm.what', {
      category: t(`category.${alert.category}`),
      community: residence.community.name,
    });
    const { group, count } = whoIsTold(alert.audience, residence);
    // A photo left in an old draft may be out of sight on the form.
    const photo = hasPhoto ? ` ${t('confirm.photo')}` : '';
    return confirm({
      title: t('confirm.title'),
      message: `${what} ${t(`confirm.${group}`, { count })}${photo}`,
      confirmLabel: t('confirm.send'),
      danger: true,
    });
  };
}
