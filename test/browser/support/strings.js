import { createRequire } from 'node:module';

// The app's imports name no file extensions, which only Playwright's `require` can follow.
const { createTranslator } = createRequire(import.meta.url)(
  '../../../mobile/src/i18n/translator.js',
);

/** The app's own strings: `zh('common.save')`. */
export const zh = createTranslator('zh');
export const en = createTranslator('en');
