import { FieldFrame, SwitchRow } from '../ui';
import FormField from './FormField';

export default function FormFlag({ name, ...row }) {
  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <FieldFrame error={error}>
          <SwitchRow value={Boolean(value)} onChange={onChange} {...row} />
        </FieldFrame>
      )}
    </FormField>
  );
}
