import { InstantField } from '../ui';
import FormField from './FormField';

export default function FormInstant({ name, ...props }) {
  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <InstantField value={value} onChange={onChange} error={error} {...props} />
      )}
    </FormField>
  );
}
