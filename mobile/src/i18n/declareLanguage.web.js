/** Tells the browser which glyph forms and which reading voice to use. */
export default function declareLanguage(locale) {
  document.documentElement.lang = locale === 'zh' ? 'zh-CN' : locale;
}
