/** A contract runs for years, so its days always carry theirs. */
export const periodOf = ({ startDate, endDate }, { t, formatDay }) =>
  t('contracts.fromTo', {
    start: formatDay(startDate, { withYear: true }),
    end: formatDay(endDate, { withYear: true }),
  });
