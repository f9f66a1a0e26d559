import { foldText } from '@lanetend/rules';

import { digitsByPosition } from './numerals';

const NEVER_TYPED = /\p{Mn}|\p{Cf}|\s|['‘’]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** A character as it is compared. Accents, spaces and apostrophes (xi'an) come to nothing. */
export const foldCharacter = (character) =>
  foldText(character).normalize('NFD').replace(NEVER_TYPED, '').replace(/[“”]/, '"');

/** `lv` is also typed `lu` and `l`, and `chong` also `ch` and `c`. */
const waysToType = (reading) => [
  reading,
  reading.replace('v', 'u'),
  reading.match(/^[zcs]h|^./)[0],
  reading[0],
];

function makeGlyph({ character, text, readings }, reading, digits) {
  const others = [...readings.flatMap(waysToType), ...(digits === undefined ? [] : [digits])];
  // Punctuation may be left out, so that 馨园C区 finds 馨园(C区).
  const typed = (...spellings) => [
    ...new Set(LETTER_OR_DIGIT.test(text) ? spellings : [...spellings, '']),
  ];
  return {
    character,
    text,
    reading,
    digits,
    written: typed(text),
    spelled: typed(reading ?? text),
    initials: typed(reading?.[0] ?? text),
    anyhow: typed(text, ...others),
  };
}

/**
 * Returns a function that splits a name into glyphs: its characters, each with the spellings that
 * stand for it when the name is `written`, `spelled` in pinyin, given by `initials`, or typed
 * `anyhow`. Thousands of names use about a thousand characters, so they share their glyphs.
 */
export function createGlyphReader({ readingsOf, readInContext }) {
  const known = new Map();

  function lookUp(character) {
    if (!known.has(character)) {
      const text = foldCharacter(character);
      known.set(character, { character, text, readings: readingsOf(text), glyphs: {} });
    }
    return known.get(character);
  }

  return (name) => {
    const characters = [...name].map(lookUp);
    const heard = characters.some(({ readings }) => readings.length > 1) ? readInContext(name) : [];
    const digits = digitsByPosition(name);
    return characters.map((each, index) => {
      const reading = each.readings.includes(heard[index]) ? heard[index] : each.readings[0];
      return (each.glyphs[`${reading} ${digits[index]}`] ??= makeGlyph(
        each,
        reading,
        digits[index],
      ));
    });
  };
}
