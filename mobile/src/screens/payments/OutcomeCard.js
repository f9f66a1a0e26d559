import { formatYuan } from '@lanetend/rules';

import { Card, EmptyState } from '../../components/ui';
import { useI18n } from '../../i18n';

const LOOKS = {
  paid: { icon: 'check-circle-outline', tone: 'success' },
  review: { icon: 'cash-multiple', tone: 'danger' },
  failed: { icon: 'close-circle-outline', tone: 'danger' },
  expired: { icon: 'timer-off-outline', tone: 'warning' },
  noCode: { icon: 'qrcode-remove', tone: 'warning' },
  noBank: { icon: 'bank-off-outline' },
  nothingOwed: { icon: 'cash-remove' },
};

/** Stands where the code was, or would have been, and says what to do next. */
export default function OutcomeCard({ stage, order, failure }) {
  const { t, describeFailure } = useI18n();
  const isRefusal = stage === 'noCode' || stage === 'noBank';

  return (
    <Card role="alert" aria-live="polite" testID={`payment-outcome-${stage}`}>
      <EmptyState
        {...LOOKS[stage]}
        title={t(`payments.outcome.${stage}`, { amount: formatYuan(order.amountCents ?? 0) })}
        message={isRefusal ? describeFailure(failure).message : t(`payments.advice.${stage}`)}
      />
    </Card>
  );
}
