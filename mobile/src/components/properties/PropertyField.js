import { useState } from 'react';

import { useI18n } from '../../i18n';
import { useProperties } from '../../stores/propertyStore';
import { labelsOf } from '../../utils/properties/labels';
import { SelectField } from '../ui';
import PropertyPicker from './PropertyPicker';

/** Chooses one of the user's properties, or of `properties`. With `allowAll`, null stands for all. */
export default function PropertyField({
  value,
  onChange,
  allowAll = false,
  properties,
  label,
  ...field
}) {
  const { t } = useI18n();
  const [picking, setPicking] = useState(false);
  const own = useProperties();
  const offered = properties ?? own;
  const everything = offered.length === 1 ? offered[0].name : t('vocabulary.allProperties');

  return (
    <>
      <SelectField
        label={label ?? t('vocabulary.property')}
        text={allowAll && !value ? everything : labelsOf(offered).get(value)}
        onPress={() => setPicking(true)}
        {...field}
      />
      {picking && (
        <PropertyPicker
          properties={properties}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
          allowAll={allowAll}
        />
      )}
    </>
  );
}
