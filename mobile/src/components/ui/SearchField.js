import { useRef, useState } from 'react';

import { useI18n } from '../../i18n';
import { hasLargeText } from '../hasLargeText';
import { isComposing, useCompositionEnd } from './composition';
import Field from './Field';
import IconButton from './IconButton';

/** `onChange` hears finished text only, never what an input method is still composing. */
export default function SearchField({ label, placeholder = label, value, onChange, ...props }) {
  const { t } = useI18n();
  const input = useRef(null);
  const [unfinished, setUnfinished] = useState(null);

  function report(text) {
    setUnfinished(null);
    onChange(text);
  }
  useCompositionEnd(input, report);

  const shown = unfinished ?? value;
  return (
    <Field
      ref={input}
      role="searchbox"
      aria-label={label}
      // A placeholder cannot wrap.
      placeholder={hasLargeText() ? t('common.search') : placeholder}
      icon="magnify"
      value={shown}
      onChange={({ nativeEvent }) =>
        (isComposing(nativeEvent) ? setUnfinished : report)(nativeEvent.text)
      }
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        shown !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => report('')}
          />
        )
      }
      {...props}
    />
  );
}
