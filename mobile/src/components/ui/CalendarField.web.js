import { useState } from 'react';
import { unstable_createElement as createElement, View } from 'react-native-web';

import { typography, useStyles } from '../../theme';
import FieldFrame from './FieldFrame';
import { fieldStyles } from './fieldStyles';

/** The browser's picker for a `YYYY-MM-DD` or, `withTime`, a `YYYY-MM-DDTHH:mm` of no time zone. */
export default function CalendarField({
  withTime = false,
  value,
  onChange,
  disabled,
  testID,
  ...frame
}) {
  const shared = useStyles(fieldStyles);
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame {...frame}>
      <View style={[shared.box, focused && shared.focused, frame.error && shared.invalid]}>
        {createElement('input', {
          type: withTime ? 'datetime-local' : 'date',
          // Without a ceiling the year takes six digits.
          max: withTime ? '9999-12-31T23:59' : '9999-12-31',
          value: value ?? '',
          onChange: ({ target }) => onChange(target.value || null),
          onFocus: () => setFocused(true),
          onBlur: () => setFocused(false),
          'aria-label': frame.label,
          'aria-invalid': Boolean(frame.error),
          disabled,
          testID,
          style: [typography.entry, shared.input],
        })}
      </View>
    </FieldFrame>
  );
}
