/** A compound file is an .xls, or an .xlsx that has a password. */
const SIGNATURES = { '504b0304': 'xlsx', d0cf11e0: 'compound' };

export const formatOf = (bytes) => SIGNATURES[bytes.toString('hex', 0, 4)] ?? 'text';
