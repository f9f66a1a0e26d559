import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  catalogueWithoutPinyin,
  prepareCatalogue,
} from '../../mobile/src/utils/properties/catalogue.js';
import { splitAtRuns } from '../../mobile/src/utils/properties/highlights.js';
import { labelsOf } from '../../mobile/src/utils/properties/labels.js';
import { searchCatalogue } from '../../mobile/src/utils/properties/search.js';
import { HARD_NAMES, HARD_PROPERTIES } from './names.js';

const hard = await prepareCatalogue(HARD_PROPERTIES);
const codesOf = (rows) => rows.map(({ property }) => property.code);
const namesOf = (rows) => rows.map(({ property }) => property.name);
const catalogueOf = (names) => prepareCatalogue(names.map((name) => ({ name, code: 'V' })));
const markedIn = (text, runs) =>
  splitAtRuns(text, runs)
    .filter(({ matched }) => matched)
    .map((piece) => piece.text);

describe('finding a property', () => {
  test.each([
    ['A地块', 'TWINA', ['A地块']],
    ['ｂ地块', 'TWINB', ['B地块']],
    [' b地块　云栖 ', 'TWINB', ['云栖', 'B地块']],
    ['工程A地', 'TWINA', ['工程）A地']],
    ['(含商业 A地', 'TWINA', ['（含商业', 'A地']],
    ['2期 B地', 'TWINB', ['二期', 'B地']],
    ['soho1', 'WIDE', ['ＳＯＨＯ１']],
    ['xgsoho', 'WIDE', ['星港ＳＯＨＯ']],
    ['3-8', 'WIDE', ['３－８']],
    ['HARBOUR residences', 'PROSE', ['Residences', 'Harbour']],
    ['meadowswillow', 'LONGEN', ['MEADOWSWILLOW']],
    ['sjwjj', 'LONGZH', ['松江湾经济']],
    ['𠮷', 'PAIRS', ['𠮷']],
    ['🌳', 'PAIRS', ['🌳']],
    ['benxin qinzi', 'PAIRS', ['犇鑫', '亲子']],
    ['cqcl', 'READINGS', ['重庆长乐']],
    ['chongqing', 'READINGS', ['重庆']],
    ['zhongqing', 'READINGS', ['重庆']],
    ["chong'qing", 'READINGS', ['重庆']],
    ['Chóng Qìng', 'READINGS', ['重庆']],
    ['chqchl', 'READINGS', ['重庆长乐']],
    ['重庆changl', 'READINGS', ['重庆长乐']],
    ['changle', 'READINGS', ['长乐']],
    ['zhangyue', 'READINGS', ['长乐']],
    ['zhaohui', 'READINGS', ['朝晖']],
    ['chaohui', 'READINGS', ['朝晖']],
    ['dasha', 'READINGS', ['大厦']],
    ['daxia', 'READINGS', ['大厦']],
    ['lvlv', 'UMLAUT', ['绿旅']],
    ['lülü', 'UMLAUT', ['绿旅']],
    ['llhy', 'UMLAUT', ['绿旅花园']],
    ['%', 'MARKUP', ['%']],
    ['_', 'MARKUP', ['_']],
    ['\\', 'MARKUP', ['\\']],
    ['<b>', 'MARKUP', ['<b>']],
    ['(1+1)', 'MARKUP', ['(1+1)']],
    ['[北', 'MARKUP', ['[北']],
    ['“东区”', 'MARKUP', ['"东区"']],
    ['和平 same1', 'SAME1', ['和平']],
    ['ｍｌａｕ', 'UMLAUT', []],
  ])('%s finds only %s, and marks what matched', (query, code, marked) => {
    const found = searchCatalogue(hard, query);
    expect(codesOf(found)).toEqual([code]);
    expect(markedIn(HARD_NAMES[code], found[0].nameRuns)).toEqual(marked);
  });

  test.each(['.*', 'C地块', '重庆 绿旅', 'hongqing', 'cqclx'])('%s finds nothing', (query) => {
    expect(searchCatalogue(hard, query)).toEqual([]);
  });

  test('spaces alone are no search', () => {
    expect(searchCatalogue(hard, ' 　')).toBeNull();
  });

  test('a name stays found at every keystroke of its pinyin', () => {
    const pinyin = 'chongqingchanglezhaohuidasha';
    for (let length = 1; length <= pinyin.length; length += 1) {
      expect(codesOf(searchCatalogue(hard, pinyin.slice(0, length)))).toContain('READINGS');
    }
  });

  test('a numeral finds its digits once the next character is typed', async () => {
    const catalogue = await catalogueOf(['望湖2期']);
    expect(searchCatalogue(catalogue, '二')).toEqual([]);
    expect(namesOf(searchCatalogue(catalogue, '二期'))).toEqual(['望湖2期']);
  });

  test('the matches of a query do not depend on the previous query', () => {
    const fragment = fc.constantFrom(...' hlybdk12二十期区(-', 'yun', 'qi', 'ang', ' b', '地块');
    const query = fc.array(fragment, { maxLength: 5 }).map((fragments) => fragments.join(''));
    function assertEveryPrefix(text) {
      for (let length = 1; length <= text.length; length += 1) {
        const prefix = text.slice(0, length);
        expect(searchCatalogue(hard, prefix)).toEqual(searchCatalogue([...hard], prefix));
      }
    }
    fc.assert(fc.property(query, assertEveryPrefix), { seed: 5, numRuns: 1000 });
  });

  test('a name that can be spelled in countless ways is still searched to the end', async () => {
    const catalogue = await catalogueOf(['啊安'.repeat(50), '-'.repeat(100)]);
    expect(searchCatalogue(catalogue, `${'a'.repeat(90)}x`)).toEqual([]);
    expect(searchCatalogue(catalogue, `${'-'.repeat(50)}x`)).toEqual([]);
  });

  test('without the dictionary, names and codes are still found as written', () => {
    const plain = catalogueWithoutPinyin(HARD_PROPERTIES);
    expect(codesOf(searchCatalogue(plain, 'soho1 wide'))).toEqual(['WIDE']);
    expect(codesOf(searchCatalogue(plain, '长乐'))).toEqual(['READINGS']);
  });
});

describe('the best match', () => {
  test.each([
    ['和平里', ['和平里', '和平里东街', '新和平里']],
    ['han', ['汉庭', '江汉园', '和安居']],
    ['hpl', ['和平里', '和平里东街', '新和平里']],
    ['an', ['安园小区', '长安里', '广园']],
    ['2期', ['望湖2期', '望湖12期', '望湖二期']],
    ['二期', ['望湖二期', '望湖2期']],
    ['湖 东', ['望湖东区', '东区望湖']],
  ])('for %s comes first: %j', async (query, names) => {
    expect(namesOf(searchCatalogue(await catalogueOf(names.toReversed()), query))).toEqual(names);
  });

  test('is a whole code before any name that starts with it', async () => {
    const catalogue = await prepareCatalogue([
      { name: 'YQ中心', code: 'ZX' },
      { name: '云栖', code: 'YQ2' },
      { name: '望湖花园', code: 'YQ' },
    ]);
    expect(codesOf(searchCatalogue(catalogue, 'yq'))).toEqual(['YQ', 'ZX', 'YQ2']);
  });
});

describe('any name', () => {
  const character = fc.oneof(
    fc.constantFrom(...new Set(Object.values(HARD_NAMES).join(''))),
    fc.constantFrom(...'一二十期区Ⅱ㎡éİΣ⼤ '),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const name = fc.array(character, { maxLength: 30 }).map((rest) => `园${rest.join('')}`.trim());
  const SEEDED = { seed: 5, numRuns: 300 };

  test('comes first when it is typed in full', async () => {
    const holds = async (names) => {
      const catalogue = await catalogueOf(names.flatMap((each) => [`${each}东`, each]));
      for (const each of names) expect(namesOf(searchCatalogue(catalogue, each))[0]).toBe(each);
    };
    await fc.assert(fc.asyncProperty(fc.array(name, { minLength: 1 }), holds), SEEDED);
  });

  test('is found by any part of it, and highlighting changes none of its characters', async () => {
    const holds = async (whole, from, length) => {
      const characters = [...whole];
      const part = characters.splice(from % characters.length, length + 1).join('');
      const found = searchCatalogue(await catalogueOf([whole]), part);
      fc.pre(found !== null);
      expect(found).toHaveLength(1);
      const pieces = splitAtRuns(whole, found[0].nameRuns).map(({ text }) => text);
      expect(pieces.join('')).toBe(whole);
      expect(pieces.every((piece) => piece.isWellFormed())).toBe(true);
    };
    await fc.assert(fc.asyncProperty(name, fc.nat(), fc.nat(8), holds), SEEDED);
  });
});

describe('the order of the list', () => {
  test.each([
    ['pinyin, with Latin names among it', ['安园', 'Bay One', '长乐', '重庆', '(东)园', '重工']],
    ['whole syllables', ['西子', '夏园', '仙居']],
    ['numbers', ['望湖', '望湖2期', '望湖９期', '望湖10期', '望湖东区']],
    [
      'Chinese numbers',
      ['园一期', '园二期', '园3期', '园十期', '园十一期', '园二十期', '园二十一期'],
    ],
    ['the sound of a numeral that counts nothing', ['青禾', '三里屯', '望湖']],
  ])('follows %s', async (_, names) => {
    expect(namesOf(await catalogueOf(names.toReversed()))).toEqual(names);
  });
});

test('outside the picker, only names that are equal carry their code', () => {
  const labels = labelsOf(HARD_PROPERTIES.map((property) => ({ ...property, id: property.code })));
  expect(labels.get('SAME1')).toBe('和平里 · SAME1');
  expect(labels.get('TWINA')).toBe(HARD_NAMES.TWINA);
});
