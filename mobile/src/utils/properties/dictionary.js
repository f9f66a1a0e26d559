const TONELESS = { type: 'array', toneType: 'none', v: true };
const CHINESE = /^\p{Script=Han}$/u;

/** Stands in while the dictionary cannot be had. Names are then found only as they are written. */
export const EMPTY_DICTIONARY = { readingsOf: () => [] };

/** A phone has the dictionary in its bundle. A browser fetches it apart from the app. */
export async function loadDictionary() {
  const { pinyin, polyphonic } = await import('pinyin-pro');
  return {
    // The library answers a character that it does not know with the character itself.
    readingsOf: (text) =>
      CHINESE.test(text) ? polyphonic(text, TONELESS)[0].filter((each) => each !== text) : [],
    readInContext: (name) => pinyin(name, { ...TONELESS, toneSandhi: false }),
  };
}
