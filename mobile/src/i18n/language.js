import { create } from 'zustand';

import declareLanguage from './declareLanguage';
import { createTimeFormats } from './timeFormats';
import { createTranslator } from './translator';
import wordFailure from './wordFailure';

function languageOf(locale) {
  const t = createTranslator(locale);
  return {
    locale,
    t,
    ...createTimeFormats(t),
    formatList: (words) => words.join(t('common.listSeparator')),
    describeFailure: (failure) => wordFailure(failure, t, locale),
    /** `optionsOf('vocabulary.priority', PRIORITIES)` → `[{ value, label }]` */
    optionsOf: (scope, values) => values.map((value) => ({ value, label: t(`${scope}.${value}`) })),
  };
}

/** The current language's strings and formats. Each function changes when the language does. */
export const useI18n = create(() => languageOf('zh'));

/** The same, for code outside components. */
export const getI18n = useI18n.getState;

export function setLocale(locale) {
  declareLanguage(locale);
  if (locale !== getI18n().locale) useI18n.setState(languageOf(locale));
}
