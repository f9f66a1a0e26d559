import { DayField } from '../ui';
import FormField from './FormField';

export default function FormDay({ name, ...props }) {
  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <DayField value={value} onChange={onChange} error={error} {...props} />
      )}
    </FormField>
  );
}
