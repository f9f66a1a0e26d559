import { formatYuan } from '@lanetend/rules';

import { Notice } from '../../../components/ui';
import { useI18n } from '../../../i18n';

/** What anyone who opens the order must know first: why it has stopped, or money to look into. */
export default function OrderNotices({ order }) {
  const { t, formatInstant } = useI18n();
  const doubtful = order.events.filter(({ payment }) => payment?.needsReview);

  return (
    <>
      {order.holdReason && (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          title={t('order.form.hold.note')}
          message={order.holdReason}
        />
      )}
      {order.cancelReason && (
        <Notice
          tone="neutral"
          icon="close-circle-outline"
          title={t('order.form.cancel.note')}
          message={order.cancelReason}
        />
      )}
      {doubtful.map(({ id, at, payment }) => (
        <Notice
          key={id}
          tone="danger"
          testID="payment-review"
          title={t('order.review.title')}
          message={t(payment.isReversed ? 'order.review.reversed' : 'order.review.message', {
            time: formatInstant(at),
            received: formatYuan(payment.amountCents),
            charge: formatYuan(order.amountCents ?? 0),
          })}
        />
      ))}
    </>
  );
}
