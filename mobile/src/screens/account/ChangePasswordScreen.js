import { LeaveGuard } from '../../components/forms';
import { Screen, ScreenHeader, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import PasswordForm from './PasswordForm';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useI18n();
  return (
    <Screen
      header={<ScreenHeader title={t('account.changePassword.title')} onBack={navigation.goBack} />}
    >
      <Text color="textQuiet">{t('account.changePassword.line')}</Text>
      <PasswordForm onChanged={navigation.goBack}>
        <LeaveGuard />
      </PasswordForm>
    </Screen>
  );
}
