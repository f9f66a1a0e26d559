import {
  ABNORMAL_TYPES,
  ORDER_ACTIONS,
  ORDER_STATUSES,
  ORDER_TYPES,
  OUTCOMES,
  PRIORITIES,
  ROLES,
} from '@lanetend/rules';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AREAS } from './strings';

const PLURAL_FORMS = ['zero', 'one', 'other'];

const isString = (node) =>
  typeof node === 'string' ||
  Array.isArray(node) ||
  ('other' in node && Object.keys(node).every((form) => PLURAL_FORMS.includes(form)));

const flatten = (node, key) =>
  isString(node)
    ? [[key, String(node.other ?? node)]]
    : Object.entries(node).flatMap(([name, child]) => flatten(child, `${key}.${name}`));

const stringsOf = (locale) =>
  new Map(Object.entries(AREAS).flatMap(([name, area]) => flatten(area[locale], name)));

const placeholdersOf = (locale) =>
  Object.fromEntries(
    [...stringsOf(locale)].map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  );

test('both languages have the same keys, with the same placeholders', () => {
  expect(placeholdersOf('en')).toEqual(placeholdersOf('zh'));
});

test('every key that the code spells out exists', () => {
  const strings = stringsOf('zh');
  const source = path.dirname(__dirname);
  const keys = readdirSync(source, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => [
      ...readFileSync(path.join(source, file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(([, key]) => key);

  expect(keys).toContain('account.signIn.title');
  expect(keys.filter((key) => !strings.has(key))).toEqual([]);
});

test.each([
  ['orderType', ORDER_TYPES],
  ['trade', ORDER_TYPES],
  ['priority', PRIORITIES],
  ['status', ORDER_STATUSES],
  ['action', Object.keys(ORDER_ACTIONS)],
  ['role', ROLES],
  ['outcome', OUTCOMES],
  ['abnormalType', ABNORMAL_TYPES],
])('every %s of the rule book has a word', (scope, values) => {
  expect(Object.keys(AREAS.vocabulary.zh[scope])).toEqual(expect.arrayContaining(values));
});
