/** What the Payment screen shows. Money that has arrived comes first, whoever brings the news. */
export default function stageOf(order, { payment, failure, isLive }) {
  if (payment?.needsReview) return 'review';
  if (payment?.status === 'paid' || order.paymentStatus === 'paid') return 'paid';
  if (order.paymentStatus !== 'unpaid') return 'nothingOwed';
  if (failure) return failure.code === 'bank_not_configured' ? 'noBank' : 'noCode';
  if (!payment) return 'opening';
  if (isLive) return 'live';
  return payment.status === 'failed' ? 'failed' : 'expired';
}
