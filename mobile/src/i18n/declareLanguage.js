/** A phone picks its glyphs and reading voice from the text and its own settings. */
export default function declareLanguage() {}
