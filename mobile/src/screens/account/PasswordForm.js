import { LIMITS, passwordChangeInput } from '@lanetend/rules';

import { Form, FormPassword, SubmitButton, useSchemaForm } from '../../components/forms';
import { showToast } from '../../components/ui';
import { useI18n } from '../../i18n';
import { changePassword } from '../../stores/accountActions';

export default function PasswordForm({ onChanged, children }) {
  const { t } = useI18n();
  const form = useSchemaForm({
    schema: passwordChangeInput,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      showToast({ title: t('account.changePassword.done') });
      onChanged?.();
    },
  });

  return (
    <Form form={form}>
      <FormPassword
        name="currentPassword"
        label={t('account.changePassword.current')}
        next="newPassword"
      />
      <FormPassword
        name="newPassword"
        label={t('account.changePassword.next')}
        hint={t('account.passwordHint', { minimum: LIMITS.passwordMin })}
        isNew
        submits
      />
      <SubmitButton label={t('account.changePassword.submit')} />
      {children}
    </Form>
  );
}
