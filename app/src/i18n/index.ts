export { useDates, type DateFormats } from './dates';
export {
  applyLanguage,
  chooseLanguage,
  readLanguageChoice,
  type LanguageChoice,
} from './language';
export { useRowTranslation } from './rowTranslation';
export { i18n } from './setup';
