import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '~/common/ui';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation('help');
  const toast = useToast();
  return async text => {
    toast(t((await setStringAsync(text)) ? 'copied' : 'notCopied'));
  };
}
