import { useMemo } from 'react';

import { useI18n } from '../../i18n';
import {
  noteRecentProperty,
  useProperties,
  useRecentPropertyIds,
} from '../../stores/propertyStore';
import { Panel } from '../ui';
import PropertyFinder from './PropertyFinder';

/** One tap chooses a property and closes the panel. With `allowAll`, null stands for all. */
export default function PropertyPicker({ properties, value, onChange, onClose, allowAll }) {
  const { t } = useI18n();
  const recentIds = useRecentPropertyIds();
  const own = useProperties();
  const offered = properties ?? own;
  const chosenId = value || (allowAll && offered.length === 1 ? offered[0].id : null);
  const chosenIds = useMemo(() => new Set([chosenId]), [chosenId]);

  function choose(id) {
    if (id) noteRecentProperty(id);
    onClose();
    onChange(id);
  }

  return (
    <Panel title={t('properties.title')} onClose={onClose} scroll={false} testID="property-picker">
      <PropertyFinder
        properties={offered}
        offersAll={allowAll && offered.length > 1}
        leadingIds={recentIds}
        chosenIds={chosenIds}
        onPress={choose}
      />
    </Panel>
  );
}
