import { useState } from 'react';

import { useI18n } from '../../i18n';
import { useProperties } from '../../stores/propertyStore';
import { Button, Panel } from '../ui';
import PropertyFinder from './PropertyFinder';

/** Chooses several. Each tick counts at once, so closing the panel in any way loses none. */
export default function PropertiesPicker({ properties, value, onChange, onClose }) {
  const { t } = useI18n();
  const own = useProperties();
  // Those chosen at the opening lead the list, so that no row moves away from under a finger.
  const [leadingIds] = useState(value);
  const chosenIds = new Set(value);

  function mark(ids, chosen) {
    const marked = new Set(ids);
    onChange([...value.filter((id) => !marked.has(id)), ...(chosen ? ids : [])]);
  }

  return (
    <Panel
      title={t('properties.title')}
      onClose={onClose}
      scroll={false}
      testID="property-picker"
      footer={
        <Button
          label={t('properties.confirm', { count: value.length })}
          onPress={onClose}
          testID="property-done"
        />
      }
    >
      <PropertyFinder
        properties={properties ?? own}
        leadingIds={leadingIds}
        chosenIds={chosenIds}
        onPress={(id) => mark([id], !chosenIds.has(id))}
        onMarkAll={mark}
      />
    </Panel>
  );
}
