import { useI18n } from '../../i18n';
import { useProperties } from '../../stores/propertyStore';
import PropertyLine from '../properties/PropertyLine';
import { Column, FactLine } from '../ui';

/** More names than this would push the choice out of sight, so they are counted. */
const MOST_NAMED = 3;

/** Names, in full, where the orders about to be acted on are. Nothing for a user of one property. */
export default function PropertiesOf({ orders }) {
  const { t } = useI18n();
  if (useProperties().length < 2) return null;
  const ids = [...new Set(orders.map(({ propertyId }) => propertyId))];
  if (ids.length > MOST_NAMED) {
    return (
      <FactLine icon="office-building-outline">
        {t('pool.acrossProperties', { count: ids.length })}
      </FactLine>
    );
  }
  return (
    <Column gap="xs">
      {ids.map((id) => (
        <PropertyLine key={id} id={id} />
      ))}
    </Column>
  );
}
