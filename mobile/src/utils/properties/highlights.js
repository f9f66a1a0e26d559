const JOINS_PREVIOUS = /\p{Mn}/u;

/** Cuts a text into `{ text, matched }` pieces at the edges of `runs`. Joined, they are the text. */
export function splitAtRuns(text, runs) {
  const pieces = [];
  [...text].forEach((character, index) => {
    const matched = runs.some(({ start, end }) => start <= index && index < end);
    const last = pieces.at(-1);
    if (last && (last.matched === matched || JOINS_PREVIOUS.test(character)))
      last.text += character;
    else pieces.push({ text: character, matched });
  });
  return pieces;
}
