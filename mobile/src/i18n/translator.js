import { I18n } from 'i18n-js';

import { AREAS } from './strings';

/** Returns `t(key, values)` for one language. */
export function createTranslator(locale) {
  const strings = Object.entries(AREAS).map(([name, area]) => [name, area[locale]]);
  const i18n = new I18n({ [locale]: Object.fromEntries(strings) }, { locale });

  // One pass, so that a `%{name}` inside a user's text is never taken for a placeholder.
  i18n.interpolate = ({ placeholder }, message, values) =>
    message.replace(placeholder, (_, name) => values[name] ?? '');

  const fixedStrings = new Map();
  return (key, values) => {
    if (values) return i18n.t(key, values);
    if (!fixedStrings.has(key)) fixedStrings.set(key, i18n.t(key));
    return fixedStrings.get(key);
  };
}
