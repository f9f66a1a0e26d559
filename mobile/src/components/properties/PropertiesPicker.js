import { useCallback, useState } from 'react';

import { useI18n } from '../../i18n';
import { useProperties } from '../../stores/propertyStore';
import { leadWith } from '../../utils/properties/sections';
import { Button, Panel } from '../ui';
import PropertyFinder from './PropertyFinder';

/** Chooses several. Each tick counts at once, so closing the panel in any way loses none. */
export default function PropertiesPicker({ properties, value, onChange, onClose }) {
  const { t } = useI18n();
  const own = useProperties();
  const chosenIds = new Set(value);

  // Those chosen at the opening lead the list, so that no row moves away from under a finger.
  const [chosenAtFirst] = useState(chosenIds);
  const arrange = useCallback(
    (catalogue) => {
      const ids = catalogue
        .map(({ property }) => property.id)
        .filter((id) => chosenAtFirst.has(id));
      return leadWith(catalogue, ids, [t('properties.chosen'), t('properties.others')]);
    },
    [chosenAtFirst, t],
  );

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
        arrange={arrange}
        chosenIds={chosenIds}
        onPress={(id) => mark([id], !chosenIds.has(id))}
        onMarkAll={mark}
      />
    </Panel>
  );
}
