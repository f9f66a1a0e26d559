import { oncePerObject } from '../oncePerObject';
import { pause } from '../pause';
import { EMPTY_DICTIONARY, loadDictionary } from './dictionary';
import { createGlyphReader } from './glyphs';

/** Milliseconds of work after which taps and drawing get their turn. */
const SLICE = 12;

const NUMBER_WIDTH = 12;

/** The space puts 西 (xi) before 夏 (xia), and the character keeps 西… apart from 溪…. */
const sortingFormOf = ({ text, reading, digits, written }) =>
  digits ?? (reading ? `${reading} ${text}` : written.at(-1));

// Hermes hands each `Intl.Collator` comparison to the system, whose order differs between phones.
// A key gives one order everywhere, and reads 重庆 as a word.
const sortKeyOf = (glyphs, code) =>
  `${glyphs.map(sortingFormOf).join('')}\n${code}`.replace(/\d+/g, (number) =>
    number.padStart(NUMBER_WIDTH, '0'),
  );

function createEntryMaker(dictionary) {
  const glyphsOf = createGlyphReader(dictionary);
  return oncePerObject((property) => {
    const glyphs = glyphsOf(property.name);
    const code = property.code.toLowerCase();
    const name = glyphs.map(({ text }) => text).join('');
    const letters = glyphs.flatMap(({ anyhow }) => anyhow).join('');
    return { property, glyphs, name, letters, code, sortKey: sortKeyOf(glyphs, code) };
  });
}

const inOrder = (entries) => entries.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));

const finished = new WeakMap();
let entryOf = null;

const build = oncePerObject(async (properties) => {
  const entries = [];
  while (entries.length < properties.length) {
    await pause(0);
    const until = performance.now() + SLICE;
    do entries.push(entryOf(properties[entries.length]));
    while (entries.length < properties.length && performance.now() < until);
  }
  finished.set(properties, inOrder(entries));
  return entries;
});

/** A catalogue is the properties in pinyin order, made ready for `searchCatalogue`. */
export async function prepareCatalogue(properties) {
  if (!entryOf) {
    await pause(0);
    const dictionary = await loadDictionary();
    entryOf ??= createEntryMaker(dictionary);
  }
  return build(properties);
}

/** The catalogue of this very list, if it has been prepared. */
export const preparedCatalogue = (properties) => finished.get(properties);

export const catalogueWithoutPinyin = (properties) =>
  inOrder(properties.map(createEntryMaker(EMPTY_DICTIONARY)));
