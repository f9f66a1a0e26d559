import { formatYuan } from '@lanetend/rules';

import { CappedText, Card, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';

const INKS = { none: 'textQuiet', waived: 'textQuiet', unpaid: 'warning', paid: 'success' };

/** The largest font size that keeps the highest amount on one line of a small phone. */
const MAX_AMOUNT_SIZE = 40;

export default function ChargeCard({ order }) {
  const { t } = useI18n();
  if (!order.isPaid) return null;

  const standing = order.status === 'cancelled' ? 'waived' : order.paymentStatus;
  return (
    <Card caption={t('vocabulary.orderField.isPaid')} testID="order-charge">
      <Row spread wrap>
        <CappedText variant="title" largest={MAX_AMOUNT_SIZE}>
          {formatYuan(order.amountCents)}
        </CappedText>
        <Text color={INKS[standing]} strong>
          {t(`order.charge.${standing}`)}
        </Text>
      </Row>
    </Card>
  );
}
