/** Values that a schema allows, at its edges. */
export const EDGES = {
  date: ['1970-01-01', '1986-05-04', '2028-02-29', '9999-12-31'],
  'date-time': [
    '1970-01-01T00:00:00Z',
    '1970-01-01T08:00:00.0001+08:00',
    '2038-01-19T03:14:08-23:59',
    '9999-12-31T23:59:59.999Z',
  ],
};

/** Pieces of text that mean something to a database, a sheet, a header or a text library. */
// prettier-ignore
export const PIECES = [
  'a', 'Z9', '泵房', '𠮷', '😀', ' ', '\r\n', '\t', '"', "'", '\\', '%', '_', ',', '/', '{a}', '$&', '$1',
  '=1+1', '<b>', ']]>', '\\u0000', 'null', '\u0001', '\u200e', '\u0301', '\uffff', '\ufdfa', 'İ', 'ß',
  '13800138000', '+86',
];

/** Values that most schemas should refuse. */
// prettier-ignore
export const MISFITS = [
  null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, '', ' ', '\0', '\ud83d', 'true', '__proto__',
  'constructor', 'x'.repeat(3000), '0000-01-01', '2031-02-30', '9999-12-31T23:59:59-01:00',
  '00000000-0000-0000-0000-000000000000', [], [null], [[]], {}, { length: 1 }, { toString: 1 },
];
