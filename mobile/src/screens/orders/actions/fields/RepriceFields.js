import { formatYuan } from '@lanetend/rules';

import ChargeFields from '../../../../components/orders/fields/ChargeFields';
import { useI18n } from '../../../../i18n';
import PhrasedNote from './PhrasedNote';

export default function RepriceFields({ action, order }) {
  const { t } = useI18n();
  const hint = order.isPaid
    ? t('order.form.reprice.current', { amount: formatYuan(order.amountCents) })
    : t('order.form.reprice.currentlyFree');

  return (
    <>
      <ChargeFields prefix="changes." hint={hint} />
      <PhrasedNote action={action} order={order} optional={order.status !== 'completed'} />
    </>
  );
}
