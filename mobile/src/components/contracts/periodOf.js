/** A contract's `start` and `end` in words. It runs for years, so its days always carry theirs. */
export const periodOf = ({ startDate, endDate }, formatDay) => ({
  start: formatDay(startDate, { withYear: true }),
  end: formatDay(endDate, { withYear: true }),
});
