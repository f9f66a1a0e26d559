import { useFormState } from 'react-hook-form';

import { Button, Column, Notice } from '../ui';
import { useEnclosingForm } from './Form';
import { FORM_PROBLEM } from './useSchemaForm';

/** Sends the form. A problem that belongs to no field shows above it. */
export default function SubmitButton(props) {
  const { control, submit } = useEnclosingForm();
  const { errors, isSubmitting } = useFormState({ control });
  const problem = errors[FORM_PROBLEM];

  return (
    <Column>
      {problem && <Notice tone="danger" message={problem.message} testID="form-problem" />}
      <Button size="large" busy={isSubmitting} onPress={submit} {...props} />
    </Column>
  );
}
