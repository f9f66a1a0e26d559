import { formatYuan } from '@lanetend/rules';

import PropertyLine from '../../../components/properties/PropertyLine';
import { Card, FactLine, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';

/** Says which order a form is about. */
export default function OrderRecap({ order }) {
  const { t } = useI18n();
  return (
    <Card testID="order-recap">
      <Text variant="lead" numberOfLines={2}>
        {order.description}
      </Text>
      <FactLine icon="map-marker-outline">{order.location}</FactLine>
      <PropertyLine id={order.propertyId} />
      {order.isPaid && (
        <FactLine icon="cash" color="text" strong>
          {`${t('vocabulary.orderField.isPaid')} ${formatYuan(order.amountCents)}`}
        </FactLine>
      )}
    </Card>
  );
}
