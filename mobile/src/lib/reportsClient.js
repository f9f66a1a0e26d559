import { MINUTE } from '@lanetend/rules';

import { callApi } from './http';

/** A year of a large company's orders takes the server a while. */
const patience = 3 * MINUTE;

export const fetchOrderReport = ({ caller, ...query }) =>
  callApi({
    caller,
    path: '/orders/report',
    query,
    patience,
    expect: ({ byType }) => Array.isArray(byType),
  });

export const fetchOrderWorkbook = ({ caller, ...query }) =>
  callApi({
    caller,
    path: '/orders/export',
    query,
    patience,
    responseType: 'arraybuffer',
    expect: (_bytes, contentType) => contentType.includes('spreadsheetml'),
  });
