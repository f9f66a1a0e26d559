import { useI18n } from '../../i18n';
import { usePropertyLabel } from '../../stores/propertyStore';
import { FactLine } from '../ui';

/** A property's whole name, as one of a card's facts. */
export default function PropertyLine({ id, ...line }) {
  const { t } = useI18n();
  const label = usePropertyLabel(id);
  return (
    <FactLine icon="office-building-outline" {...line}>
      {label ?? t('properties.gone')}
    </FactLine>
  );
}
