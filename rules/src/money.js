const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

/**
 * Reads an amount of yuan as people type it. Returns `{ cents }`, or `{ problem }` naming an entry
 * of FIELD_PROBLEMS. The range is the schema's to check.
 */
export function parseAmount(typed) {
  const bare = typed
    .normalize('NFKC')
    .replaceAll('。', '.')
    .trim()
    .replace(/^¥|元$/g, '')
    .trim();
  if (bare === '') return { problem: 'required' };
  if (bare.startsWith('-')) return { problem: 'amount_too_small' };

  const match = /\d/.test(bare) && AMOUNT.exec(bare);
  if (!match) return { problem: bare.includes(',') ? 'amount_comma' : 'amount_format' };

  const [, yuan, fraction = ''] = match;
  if (fraction.length > 2) return { problem: 'amount_decimals' };
  return { cents: Number(yuan.replaceAll(',', '') + fraction.padEnd(2, '0')) };
}

/** `123450` → `1234.50`, for a field that is about to be edited. */
export const plainAmount = (cents) =>
  `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

/** `123450` → `¥1,234.50` */
export const formatYuan = (cents) => `¥${plainAmount(cents).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
