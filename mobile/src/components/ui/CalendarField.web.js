import { useState } from 'react';
import { StyleSheet, unstable_createElement as createElement, View } from 'react-native-web';

import { useI18n } from '../../i18n';
import { typography, useStyles } from '../../theme';
import FieldFrame from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import FieldValue from './FieldValue';

/**
 * The browser's picker for a `YYYY-MM-DD` or, `withTime`, a `YYYY-MM-DDTHH:mm` of no time zone. The
 * input formats dates in the browser's locale, not the app's, so `text` is shown unless it has focus.
 */
export default function CalendarField({
  withTime = false,
  value,
  text,
  onChange,
  disabled,
  testID,
  ...frame
}) {
  const { t } = useI18n();
  const shared = useStyles(fieldStyles);
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame {...frame}>
      <View style={[shared.box, focused && shared.focused, frame.error && shared.invalid]}>
        <View aria-hidden style={[styles.value, focused && styles.hidden]}>
          <FieldValue text={text} placeholder={t('common.choose')} icon="calendar-blank-outline" />
        </View>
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
          style: [typography.entry, shared.input, styles.input, !focused && styles.hidden],
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  input: { position: 'absolute', width: '100%', height: '100%', boxSizing: 'border-box' },
  hidden: { opacity: 0 },
});
