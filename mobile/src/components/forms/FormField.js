import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useReveal } from '../ui';
import { useEnclosingForm } from './Form';

/**
 * Joins any control to the form: `children({ value, onChange, error, inputRef })`.
 * A text input takes `inputRef`, and so gets the focus when it is the first to be wrong.
 */
export default function FormField({ name, children }) {
  const { control, fields } = useEnclosingForm();
  const { field, fieldState } = useController({ name, control });
  const reveal = useReveal();
  const frame = useRef(null);
  const inputRef = useRef(null);

  useEffect(() => {
    function show() {
      inputRef.current?.focus();
      reveal(frame.current);
    }
    return fields.add(name, { view: frame.current, show });
  }, [fields, name, reveal]);

  return (
    <View ref={frame} collapsable={false}>
      {children({
        value: field.value,
        onChange: field.onChange,
        error: fieldState.error?.message,
        inputRef,
      })}
    </View>
  );
}
