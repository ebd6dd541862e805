export { useDates, type DateFormats } from './dates';
export { deviceLanguage, i18n, type AppLanguage } from './setup';
