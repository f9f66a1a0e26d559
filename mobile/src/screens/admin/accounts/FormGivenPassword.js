import { LIMITS } from '@lanetend/rules';

import { FormText } from '../../../components/forms';
import { useI18n } from '../../../i18n';

/** In plain sight, since it is to be passed on, and a password manager must not take it for one's own. */
export default function FormGivenPassword(field) {
  const { t } = useI18n();
  return (
    <FormText
      name="password"
      label={t('admin.accounts.password')}
      hint={t('admin.accounts.passwordHint', { least: LIMITS.passwordMin })}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...field}
    />
  );
}
