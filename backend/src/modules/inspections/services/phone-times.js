// Work counts when it was done on the phone, however late it arrives. All times are ISO 8601 text.

/** A time before the task's day began, or in the future, comes from a wrong clock. */
export const resultTime = (at, { start, now }) => (at && start <= at && at <= now ? at : now);

/** A task is never finished before its last result. */
export const finishTime = (at, span, results) =>
  [resultTime(at, span), ...results.map((result) => result.at)].sort().at(-1);
