import { findRun } from './findRun';
import { foldCharacter } from './glyphs';
import { withDigits } from './numerals';

/** What each kind of match costs at the start of the text, and further in. The cheapest is first. */
const COSTS = {
  written: [2, 5],
  spelled: [3, 6],
  initials: [4, 9],
  anyhow: [8, 10],
  code: [7, 11],
};
const EXACT = 0;
const WHOLE = 1;
const SCATTERED = 12;

const PINYIN_WAYS = ['spelled', 'initials'];
const STRICT_WAYS = ['written', ...PINYIN_WAYS];
const NO_RUNS = [];

const costOf = (kind, { start }) => COSTS[kind][start === 0 ? 0 : 1];

/** A quick way to rule out most names. */
function hasLettersOf(letters, word) {
  for (let at = word.length - 1; at >= 0; at -= 1) if (!letters.includes(word[at])) return false;
  return true;
}

function matchName({ glyphs, name, letters }, word) {
  const loose = hasLettersOf(letters, word) && findRun(glyphs, word, 'anyhow');
  if (!loose) return null;
  const best = { cost: costOf('anyhow', loose), nameRuns: [loose], codeRuns: NO_RUNS };
  for (const way of hasLettersOf(name, word) ? STRICT_WAYS : PINYIN_WAYS) {
    // No strict match can start before the loose one.
    const run = costOf(way, loose) < best.cost && findRun(glyphs, word, way, loose.start);
    if (!run || costOf(way, run) >= best.cost) continue;
    best.cost = costOf(way, run);
    best.nameRuns = [run];
  }
  return best;
}

function matchCode({ code }, word) {
  const start = code.indexOf(word);
  if (start < 0) return null;
  const run = { start, end: start + word.length };
  return { cost: code === word ? WHOLE : costOf('code', run), nameRuns: NO_RUNS, codeRuns: [run] };
}

const cheaper = (one, other) => (!one || other?.cost < one.cost ? other : one);

function matchWord(entry, { text, inDigits }) {
  const match = cheaper(matchName(entry, text), matchCode(entry, text));
  if (match || inDigits === text) return match;
  const byNumber = matchName(entry, inDigits);
  return byNumber && { ...byNumber, cost: costOf('anyhow', byNumber.nameRuns[0]) };
}

function matchEveryWord(entry, words) {
  const matches = [];
  for (const word of words) {
    const match = matchWord(entry, word);
    if (!match) return null;
    matches.push(match);
  }
  return {
    cost: matches.reduce((sum, { cost }) => sum + cost, SCATTERED),
    nameRuns: matches.flatMap(({ nameRuns }) => nameRuns),
    codeRuns: matches.flatMap(({ codeRuns }) => codeRuns),
  };
}

const toWord = (text) => ({ text, inDigits: withDigits(text) });

/** For each catalogue, its last `normalizedQuery` and the `entries` that matched it. */
const lastSearches = new WeakMap();

/**
 * The entries that can match `normalizedQuery`. A query that extends the last one matches a subset
 * of its entries, unless it has a numeral: 二期 matches 2期, which 二 does not.
 */
function getCandidates(catalogue, normalizedQuery, hasNumeral) {
  const lastSearch = lastSearches.get(catalogue);
  const extendsLastQuery = lastSearch && normalizedQuery.startsWith(lastSearch.normalizedQuery);
  return extendsLastQuery && !hasNumeral ? lastSearch.entries : catalogue;
}

/**
 * The matches of a query, best first, or null if it asks for nothing. Each is `{ property,
 * nameRuns, codeRuns }`, where a run is the `start` and `end` of matched characters.
 */
export function searchCatalogue(catalogue, query) {
  const typed = query.trim();
  const texts = typed
    .split(/\s+/)
    .map((word) => [...word].map(foldCharacter).join(''))
    .filter(Boolean);
  if (texts.length === 0) return null;
  const phrase = toWord(texts.join(''));
  const words = [...new Set(texts)].map(toWord);
  const normalizedQuery = texts.join(' ');

  const entries = [];
  const matches = [];
  for (const entry of getCandidates(catalogue, normalizedQuery, phrase.inDigits !== phrase.text)) {
    const match = matchWord(entry, phrase) ?? (texts.length > 1 && matchEveryWord(entry, words));
    if (!match) continue;
    const { property, name } = entry;
    const { nameRuns, codeRuns } = match;
    const cost = name !== phrase.text ? match.cost : property.name === typed ? EXACT : WHOLE;
    entries.push(entry);
    matches.push({ property, nameRuns, codeRuns, cost, length: name.length });
  }
  lastSearches.set(catalogue, { normalizedQuery, entries });
  return matches.sort((a, b) => a.cost - b.cost || a.length - b.length);
}
