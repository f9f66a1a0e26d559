import { FIELD_PROBLEMS, parseAmount, phrase, plainAmount } from '@lanetend/rules';
import { useState } from 'react';

import { useI18n } from '../../i18n';
import { Field } from '../ui';
import FormField from './FormField';

const valueOf = (typed) => (typed.trim() === '' ? null : (parseAmount(typed).cents ?? typed));

const textOf = (value) => (typeof value === 'number' ? plainAmount(value) : (value ?? ''));

/**
 * Yuan as people type them. The form holds cents, null while it is empty, or the text itself while
 * that is no amount, which the schema refuses.
 */
export default function FormAmount({ name, ...props }) {
  const { locale } = useI18n();
  const [typed, setTyped] = useState('');

  function whyUnreadable(value) {
    const problem = typeof value === 'string' && parseAmount(value).problem;
    return problem && phrase(FIELD_PROBLEMS[problem], locale);
  }

  return (
    <FormField name={name}>
      {({ value, onChange, error, inputRef }) => (
        <Field
          ref={inputRef}
          prefix="¥"
          inputMode="decimal"
          value={valueOf(typed) === value ? typed : textOf(value)}
          onChangeText={(text) => {
            setTyped(text);
            onChange(valueOf(text));
          }}
          error={error && (whyUnreadable(value) || error)}
          {...props}
        />
      )}
    </FormField>
  );
}
