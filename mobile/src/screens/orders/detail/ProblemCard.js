import { countCharacters } from '@lanetend/rules';

import DeadlineLine from '../../../components/orders/DeadlineLine';
import OrderFlags from '../../../components/orders/OrderFlags';
import UnacceptedLine from '../../../components/orders/UnacceptedLine';
import PropertyLine from '../../../components/properties/PropertyLine';
import { Card, Divider, FactLine, Text, ValueRow } from '../../../components/ui';
import { useI18n, useNow } from '../../../i18n';

/** A description longer than this is a paragraph, and stands after the place and the time. */
const HEADLINE_LENGTH = 60;

/** What is wrong, where, and by when it must be put right. */
export default function ProblemCard({ order }) {
  const { t, formatInstant } = useI18n();
  const now = useNow();
  const isHeadline = countCharacters(order.description) <= HEADLINE_LENGTH;

  return (
    <Card testID="order-problem">
      <OrderFlags order={order} />
      {isHeadline && (
        <Text variant="section" selectable>
          {order.description}
        </Text>
      )}
      <FactLine icon="map-marker-outline" color="text" strong selectable>
        {order.location}
      </FactLine>
      <PropertyLine id={order.propertyId} />
      <DeadlineLine order={order} now={now} />
      <UnacceptedLine order={order} now={now} />
      {!isHeadline && (
        <Text variant="entry" selectable>
          {order.description}
        </Text>
      )}
      <Divider />
      <ValueRow
        label={t('vocabulary.orderField.priority')}
        value={t(`vocabulary.priority.${order.priority}`)}
      />
      <ValueRow label={t('vocabulary.orderField.dueAt')} value={formatInstant(order.dueAt)} />
    </Card>
  );
}
