import { Refusal } from '@lanetend/rules';
import { useEffect, useRef, useState } from 'react';
import { set, useForm } from 'react-hook-form';

import { useI18n } from '../../i18n';
import { DOUBLE_TAP_MS } from '../ui';
import { createFieldRegistry } from './fieldRegistry';

/** Where a problem that belongs to no field is kept among the form's errors. */
export const FORM_PROBLEM = 'wholeForm';

/**
 * react-hook-form's `useForm`, checked by a schema of the rule book, with `submit` added.
 * `toInput(values)` shapes what the schema sees. `onSubmit(input, values)` gets the schema's clean
 * result, and whatever it throws is shown in the form.
 */
export default function useSchemaForm({
  schema,
  toInput = (values) => values,
  onSubmit,
  ...options
}) {
  const { locale, describeFailure } = useI18n();
  const [fields] = useState(createFieldRegistry);
  const sending = useRef(false);
  const deafUntil = useRef(0);

  function resolver(values) {
    const { data, error } = schema.safeParse(toInput(values));
    if (!error) return { values: data, errors: {} };

    const errors = {};
    for (const [name, message] of placeProblems(new Refusal('invalid', { issues: error.issues }))) {
      set(errors, name, { type: 'rule', message });
    }
    return { values: {}, errors };
  }

  /** Each problem goes beside its field; what has no field on screen goes above the button. */
  function placeProblems(failure) {
    const { message, fields: problems } = describeFailure(failure);
    const placed = Object.entries(problems).filter(([name]) => fields.has(name));
    if (placed.length > 0) return placed;
    return [[FORM_PROBLEM, [message, ...new Set(Object.values(problems))].join(' ')]];
  }

  const form = useForm({ resolver, shouldFocusError: false, ...options });

  // Messages were worded in the language before.
  useEffect(() => form.clearErrors(), [form, locale]);

  async function send(input) {
    const tappedAt = performance.now();
    try {
      await onSubmit(input, form.getValues());
      deafUntil.current = tappedAt + DOUBLE_TAP_MS;
    } catch (failure) {
      for (const [name, message] of placeProblems(failure))
        form.setError(name, { type: 'refusal', message });
    }
  }

  async function submit() {
    if (sending.current || performance.now() < deafUntil.current) return;
    sending.current = true;
    try {
      await form.handleSubmit(send)();
    } finally {
      sending.current = false;
    }
    fields.revealFirst((name) => form.getFieldState(name).invalid);
  }

  return { ...form, fields, submit, isSending: () => sending.current };
}
