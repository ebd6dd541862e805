import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './ui';

/** Copies, and says whether it worked: a browser may refuse. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    async text =>
      toast(t((await setStringAsync(text)) ? 'copied' : 'notCopied')),
    [t, toast],
  );
}
