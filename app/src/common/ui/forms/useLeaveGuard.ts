import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../overlays/Sheets';

/** Asks before Back throws away changes. For forms that keep no draft. */
export function useLeaveGuard(hasChanges: boolean): void {
  const { t } = useTranslation();
  const { confirm } = useSheets();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    void confirm({
      title: t('unsaved.title'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.keep'),
      danger: true,
    }).then(agreed => agreed && navigation.dispatch(data.action));
  });
}
