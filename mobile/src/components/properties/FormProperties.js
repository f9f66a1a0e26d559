import { useState } from 'react';

import { useI18n } from '../../i18n';
import { useProperties } from '../../stores/propertyStore';
import { labelsOf } from '../../utils/properties/labels';
import { FormField } from '../forms';
import { SelectField } from '../ui';
import PropertiesPicker from './PropertiesPicker';

const MOST_NAMED = 5;

/** A form's list of property ids. The first few are named in full, and the rest counted. */
export default function FormProperties({ name, properties, ...field }) {
  const { t } = useI18n();
  const [picking, setPicking] = useState(false);
  const own = useProperties();
  const labels = labelsOf(properties ?? own);

  function summaryOf(ids) {
    const lines = ids.slice(0, MOST_NAMED).map((id) => labels.get(id));
    const count = ids.length - MOST_NAMED;
    return [...lines, count > 0 && t('properties.andMore', { count })].filter(Boolean).join('\n');
  }

  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <>
          <SelectField
            text={summaryOf(value)}
            error={error}
            onPress={() => setPicking(true)}
            {...field}
          />
          {picking && (
            <PropertiesPicker
              properties={properties}
              value={value}
              onChange={onChange}
              onClose={() => setPicking(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
