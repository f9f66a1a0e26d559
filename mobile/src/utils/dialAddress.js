const WHOLE_NUMBER = /\+?\d{11,}/;
const SPACED_NUMBER = /\+?\d[\d\s().\-\u2010-\u2015]+\d/;

/** The `tel:` address of the first number in a phone field as it was typed; null if it has none. */
export function dialAddress(typed) {
  const [spaced] = typed?.normalize('NFKC').match(SPACED_NUMBER) ?? [];
  if (!spaced) return null;
  // Two numbers may stand with only a space between them.
  const whole = spaced.match(WHOLE_NUMBER);
  const first = whole ? spaced.slice(0, whole.index + whole[0].length) : spaced;
  return `tel:${first.replace(/[^\d+]/g, '')}`;
}
