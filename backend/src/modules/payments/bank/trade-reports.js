import { BankFailure } from './bank-failure.js';

// A report is what a verified message says of one trade: `{ tradeNo, state, totalFee, bankRef }`.

const STATES = new Map([
  ['NOTPAY', 'unpaid'],
  ['USERPAYING', 'paying'],
  ['SUCCESS', 'paid'],
  ['REFUND', 'refunded'],
  ['CLOSED', 'closed'],
  ['PAYERROR', 'failed'],
  ['REVOKED', 'reversed'],
  ['REVOK', 'reversed'],
  ['REVERSE', 'reversed'],
]);

const reportOf = (fields, tradeNo, state) => ({
  tradeNo,
  state,
  totalFee: fields.total_fee || null,
  bankRef: fields.transaction_id || null,
});

export function reportOfQuery(fields, tradeNo) {
  const state = STATES.get(fields.trade_state);
  if (!state) throw new BankFailure(`The trade state ${fields.trade_state} is not known.`);

  // Only the reply for a paid trade is sure to name it.
  const mustMatch = state === 'paid' || fields.out_trade_no;
  if (mustMatch && fields.out_trade_no !== tradeNo) {
    throw new BankFailure('The reply is about another trade.');
  }
  return reportOf(fields, tradeNo, state);
}

export function reportOfNotification(fields) {
  if (!fields.out_trade_no || !fields.pay_result) {
    throw new BankFailure('The notification lacks its trade number or its result.');
  }
  return reportOf(fields, fields.out_trade_no, fields.pay_result === '0' ? 'paid' : 'failed');
}
