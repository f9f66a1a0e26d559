/**
 * The first run of glyphs from `fromIndex`, `{ start, end }`, whose spellings of the given `way` add
 * up to `word`. The word may stop part way through its last spelling, as it does during typing.
 */
export function findRun(glyphs, word, way, fromIndex = 0) {
  // Without this record, a name that repeats one character would take exponential time.
  let deadEnds = null;

  /** Where the run ends if `word`, from `at`, goes on with the glyph at `index`; else 0. */
  function endFrom(index, at) {
    const state = index * word.length + at;
    if (index === glyphs.length || deadEnds?.has(state)) return 0;
    const spellings = glyphs[index][way];
    for (let choice = 0; choice < spellings.length; choice += 1) {
      const spelling = spellings[choice];
      if (spelling === '' ? at === 0 : spelling.charCodeAt(0) !== word.charCodeAt(at)) continue;
      if (spelling.length >= word.length - at) {
        if (spelling.startsWith(word.slice(at))) return index + 1;
      } else if (word.startsWith(spelling, at)) {
        const end = endFrom(index + 1, at + spelling.length);
        if (end) return end;
        (deadEnds ??= new Set()).add(state);
      }
    }
    return 0;
  }

  for (let start = fromIndex; start < glyphs.length; start += 1) {
    const end = endFrom(start, 0);
    if (end) return { start, end };
  }
  return null;
}
