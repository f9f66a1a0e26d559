import { DAY, HOUR, SECOND, toInstant } from '@lanetend/rules';

// Longer than a phone's poll, so that the background never takes the turn of a phone that waits.
const SHORTEST_WAIT = 5 * SECOND;
const LONGEST_WAIT = HOUR;
const MOST_VAGUE_ANSWERS = 50;

/** A paid trade is asked about once more, this much later, in case the bank has reversed it. */
export const SECOND_LOOK = HOUR;

export const hasPassed = (instant, now) => Date.parse(instant) <= now;

export const hasFailed = (state) => state === 'failed' || state === 'reversed';

/** Often while the code is live, at its deadline, and then ever more rarely. */
export function nextCheckAfter(closeAt, now) {
  const overdue = now - Date.parse(closeAt);
  if (overdue < 0) return toInstant(now + Math.min(SHORTEST_WAIT, -overdue));
  return toInstant(now + Math.min(Math.max(overdue / 4, SHORTEST_WAIT), LONGEST_WAIT));
}

/** Whether a signed answer ends the asking. `payment` is as it stood before that answer. */
export function isLastWord(state, payment, now) {
  if (state === 'closed' || state === 'refunded') return true;
  if (state === 'paid') return payment.status === 'paid';
  if (hasFailed(state)) return payment.isClosed || hasPassed(payment.expiresAt, now);
  if (state === 'unpaid' && payment.isClosed) return true;

  // A bank may for ever deny knowing a code that nobody scanned, and refuse to close it.
  return payment.vagueAnswers >= MOST_VAGUE_ANSWERS && hasPassed(payment.expiresAt, now - DAY);
}
