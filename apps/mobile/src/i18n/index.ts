export {
  formatDate,
  formatFutureDay,
  formatNumber,
  formatPastDay,
  formatResetTime,
} from './format';
export { getInterfaceLanguage, i18n, setInterfaceLanguage } from './instance';
export { isLanguage, LANGUAGE_OPTIONS, LANGUAGES, NATIVE_LANGUAGE_NAMES } from './languages';
