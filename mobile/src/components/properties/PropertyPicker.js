import { useCallback, useMemo } from 'react';

import { useI18n } from '../../i18n';
import {
  noteRecentProperty,
  useProperties,
  useRecentPropertyIds,
} from '../../stores/propertyStore';
import { leadWith } from '../../utils/properties/sections';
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

  // The current choice leads the recent ones, so it is in view however long the list is.
  const arrange = useCallback(
    (catalogue) => {
      const headings = [t('properties.recent'), t('properties.others')];
      const rows = leadWith(catalogue, [chosenId, ...recentIds], headings);
      const all = { property: { id: null, name: t('vocabulary.allProperties') } };
      return allowAll && rows.length > 1 ? [all, ...rows] : rows;
    },
    [allowAll, chosenId, recentIds, t],
  );

  function choose(id) {
    if (id) noteRecentProperty(id);
    onClose();
    onChange(id);
  }

  return (
    <Panel title={t('properties.title')} onClose={onClose} scroll={false} testID="property-picker">
      <PropertyFinder
        properties={offered}
        arrange={arrange}
        chosenIds={chosenIds}
        onPress={choose}
      />
    </Panel>
  );
}
