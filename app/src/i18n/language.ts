import { languages, type Language } from '@doorstep/contract';
import { labelPage } from './labelPage';
import { deviceLanguage, i18n } from './setup';

interface Preferences {
  get(key: string): string | null;
  set(key: string, value: string): void;
}

export type LanguageChoice = Language | 'device';

const key = 'language';

export function readLanguageChoice(preferences: Preferences): LanguageChoice {
  const stored = preferences.get(key);
  return languages.find(language => language === stored) ?? 'device';
}

/** Follows the device until a language is chosen. */
export function applyLanguage(preferences: Preferences): Language {
  const choice = readLanguageChoice(preferences);
  const language = choice === 'device' ? deviceLanguage() : choice;
  void i18n.changeLanguage(language);
  labelPage(language);
  return language;
}

export function chooseLanguage(
  preferences: Preferences,
  choice: LanguageChoice,
): Language {
  preferences.set(key, choice);
  return applyLanguage(preferences);
}
