import { useEffect } from 'react';

import { useProperties } from '../../stores/propertyStore';
import { FormField } from '../forms';
import { useEnclosingForm } from '../forms/Form';
import PropertyField from './PropertyField';

/** A form's property id. It fills itself in only when there is just one to choose. */
export default function FormProperty({ name, properties, ...field }) {
  const { getValues, setValue } = useEnclosingForm();
  const own = useProperties();
  const offered = properties ?? own;

  useEffect(() => {
    if (offered.length === 1 && !getValues(name)) setValue(name, offered[0].id);
  }, [getValues, name, offered, setValue]);

  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <PropertyField
          properties={properties}
          value={value}
          onChange={onChange}
          error={error}
          {...field}
        />
      )}
    </FormField>
  );
}
