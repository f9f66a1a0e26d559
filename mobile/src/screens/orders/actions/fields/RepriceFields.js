import { formatYuan, hasRole } from '@lanetend/rules';

import ChargeFields from '../../../../components/orders/fields/ChargeFields';
import { Notice } from '../../../../components/ui';
import { useI18n } from '../../../../i18n';
import { useUser } from '../../../../stores/sessionStore';
import PhrasedNote from './PhrasedNote';

export default function RepriceFields({ action, order }) {
  const { t } = useI18n();
  const isManager = hasRole(useUser(), 'manager');
  const isCompleted = order.status === 'completed';
  const hint = order.isPaid
    ? t('order.form.reprice.current', { amount: formatYuan(order.amountCents) })
    : t('order.form.reprice.currentlyFree');

  return (
    <>
      {isCompleted && order.isPaid && !isManager && (
        <Notice message={t('order.form.reprice.managerLowers')} />
      )}
      <ChargeFields prefix="changes." hint={hint} />
      <PhrasedNote action={action} order={order} optional={!isCompleted} />
    </>
  );
}
