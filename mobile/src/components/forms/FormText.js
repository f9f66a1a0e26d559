import { countCharacters } from '@lanetend/rules';

import { Field, Text } from '../ui';
import { useEnclosingForm } from './Form';
import FormField from './FormField';

const COUNT_FROM_SHARE = 0.8;

/**
 * `limit` shows a counter as the text nears it; the schema refuses more, and nothing is trimmed.
 * The Enter key moves to the field named `next` or, with `submits`, sends the form.
 */
export default function FormText({ name, limit, next, submits = false, ...props }) {
  const { fields, submit } = useEnclosingForm();
  return (
    <FormField name={name}>
      {({ value, onChange, error, inputRef }) => (
        <Field
          ref={inputRef}
          value={value ?? ''}
          onChangeText={onChange}
          error={error}
          corner={limit && <Counter text={value ?? ''} limit={limit} />}
          {...(next && {
            enterKeyHint: 'next',
            blurOnSubmit: false,
            onSubmitEditing: () => fields.show(next),
          })}
          {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
          {...props}
        />
      )}
    </FormField>
  );
}

function Counter({ text, limit }) {
  const length = countCharacters(text.trim());
  if (length < limit * COUNT_FROM_SHARE) return null;
  return (
    <Text variant="note" color={length > limit ? 'danger' : 'caption'}>{`${length}/${limit}`}</Text>
  );
}
