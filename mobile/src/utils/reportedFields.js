const REPORTED = [
  'type',
  'location',
  'description',
  'priority',
  'customerName',
  'customerUnit',
  'customerPhone',
];

/** What an order says is wrong, where, for whom and how urgently. */
export const reportedFieldsOf = (order) =>
  Object.fromEntries(REPORTED.map((name) => [name, order[name]]));
