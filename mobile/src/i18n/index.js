export { getI18n, setLocale, useI18n } from './language';
export { default as useNow } from './useNow';
export { default as useToday } from './useToday';
