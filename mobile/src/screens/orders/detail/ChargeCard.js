import { formatYuan } from '@lanetend/rules';

import { Card, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';

const INKS = { none: 'textQuiet', waived: 'textQuiet', unpaid: 'warning', paid: 'success' };

export default function ChargeCard({ order }) {
  const { t } = useI18n();
  if (!order.isPaid) return null;

  const standing = order.status === 'cancelled' ? 'waived' : order.paymentStatus;
  return (
    <Card caption={t('vocabulary.orderField.isPaid')} testID="order-charge">
      <Row spread wrap>
        <Text variant="title">{formatYuan(order.amountCents)}</Text>
        <Text color={INKS[standing]} strong>
          {t(`order.charge.${standing}`)}
        </Text>
      </Row>
    </Card>
  );
}
