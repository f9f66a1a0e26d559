import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Panel } from '../ui';
import DiscardDialog from './DiscardDialog';
import Form from './Form';
import SubmitButton from './SubmitButton';

/** A short form in a `Panel`. Closing it with unsaved changes asks first. */
export default function FormPanel({
  form,
  submitLabel,
  danger = false,
  onClose,
  children,
  ...panel
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  const askToClose = () => (isDirty ? setAsking(true) : onClose());

  function discard() {
    setAsking(false);
    form.reset();
    return onClose();
  }

  return (
    <Form form={form}>
      <Panel
        onClose={askToClose}
        footer={<SubmitButton label={submitLabel} variant={danger ? 'danger' : 'filled'} />}
        {...panel}
      >
        {children}
        {asking && <DiscardDialog onDiscard={discard} onStay={() => setAsking(false)} />}
      </Panel>
    </Form>
  );
}
