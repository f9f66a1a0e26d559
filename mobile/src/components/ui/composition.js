/**
 * React Native has no composition events. Android's Chinese keyboards keep unfinished text to
 * themselves; that of iOS puts it in the field, with a sixth-of-an-em space between syllables.
 */
export const isComposing = ({ text }) => text.includes('\u2006');

/** On a phone the finished text arrives as an ordinary change. */
export function useCompositionEnd() {}
