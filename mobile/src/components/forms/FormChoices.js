import { ChipGroup, FieldFrame } from '../ui';
import FormField from './FormField';

/** Any number of `options`, as a list of their values. */
export default function FormChoices({ name, options, testID, ...frame }) {
  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <FieldFrame error={error} {...frame}>
          <ChipGroup
            multiple
            label={frame.label}
            options={options}
            value={value ?? []}
            onChange={onChange}
            testID={testID}
          />
        </FieldFrame>
      )}
    </FormField>
  );
}
