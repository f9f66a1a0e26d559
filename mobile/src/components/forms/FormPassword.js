import { useState } from 'react';

import { useI18n } from '../../i18n';
import { IconButton } from '../ui';
import FormText from './FormText';

/** `isNew` tells a password manager to offer a password, not to fill in a saved one. */
export default function FormPassword({ isNew = false, ...props }) {
  const { t } = useI18n();
  const [shown, setShown] = useState(false);
  return (
    <FormText
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          variant="plain"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
