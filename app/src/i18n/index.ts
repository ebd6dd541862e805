export { useDates, type DateFormats } from './dates';
export {
  applyLanguage,
  chooseLanguage,
  readLanguageChoice,
  type LanguageChoice,
} from './language';
export { i18n } from './setup';
