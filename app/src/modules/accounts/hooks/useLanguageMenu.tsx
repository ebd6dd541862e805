import { languages, type Language } from '@doorstep/contract';
import { useTranslation } from 'react-i18next';
import { Icon, useSheets } from '~/common/ui';
import {
  chooseLanguage,
  readLanguageChoice,
  type LanguageChoice,
} from '~/i18n';
import { useServices } from '~/services';
import { storeLanguage } from '../service/language';

interface LanguageMenu {
  /** The language in use, in its own words. */
  name: string;
  label: string;
  open: () => void;
}

export function useLanguageMenu(): LanguageMenu {
  const { t, i18n } = useTranslation('accounts');
  const { device, outbox, userId } = useServices();
  const { showMenu } = useSheets();
  const name = t(`language.${i18n.language as Language}`);

  async function choose(choice: LanguageChoice): Promise<void> {
    const language = chooseLanguage(device.preferences, choice);
    if (userId) await outbox.add(storeLanguage, { language });
  }

  function open(): void {
    const current = readLanguageChoice(device.preferences);
    showMenu({
      title: t('language.title'),
      actions: (['device', ...languages] as const).map(choice => ({
        label: t(`language.${choice}`),
        'aria-label':
          choice === current
            ? t('language.chosen', { name: t(`language.${choice}`) })
            : undefined,
        trailing: choice === current && <Icon name="check" color="accent" />,
        onPress: () => choose(choice),
      })),
    });
  }

  return { name, label: t('language.open', { name }), open };
}
