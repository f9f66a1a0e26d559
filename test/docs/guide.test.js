import { readFile } from 'node:fs/promises';

import { LOCALES } from '@lanetend/rules';
import { expect, test } from 'vitest';

import { AREAS } from '../../mobile/src/i18n/strings/index.js';

const textsIn = (words) =>
  typeof words === 'string' ? [words] : Object.values(words).flatMap(textsIn);

test.each(LOCALES)('every bold word of the %s staff guide is on a screen', async (locale) => {
  const onScreen = new Set(Object.values(AREAS).flatMap((area) => textsIn(area[locale])));
  const guide = await readFile(new URL(`../../docs/guide.${locale}.md`, import.meta.url), 'utf8');
  const bold = [...guide.matchAll(/\*\*(.+?)\*\*/g)].map(([, words]) => words);

  expect(bold).not.toEqual([]);
  expect(bold.filter((words) => !onScreen.has(words))).toEqual([]);
});
