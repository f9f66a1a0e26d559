import { ChipGroup, FieldFrame, Segments } from '../ui';
import FormField from './FormField';

/** One of `options` as chips or, when they are few and short, as `segments`. */
export default function FormChoice({ name, options, segments = false, testID, ...frame }) {
  const Chooser = segments ? Segments : ChipGroup;
  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <FieldFrame error={error} {...frame}>
          <Chooser
            label={frame.label}
            options={options}
            value={value}
            onChange={onChange}
            testID={testID}
          />
        </FieldFrame>
      )}
    </FormField>
  );
}
