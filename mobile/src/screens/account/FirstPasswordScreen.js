import SignOutButton from '../../components/drafts/SignOutButton';
import { useI18n } from '../../i18n';
import EntrancePage from './EntrancePage';
import PasswordForm from './PasswordForm';

export default function FirstPasswordScreen() {
  const { t } = useI18n();
  return (
    <EntrancePage
      title={t('account.changePassword.firstTitle')}
      line={t('account.changePassword.firstLine')}
    >
      <PasswordForm />
      <SignOutButton />
    </EntrancePage>
  );
}
