import { hasDuty } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';

import { useI18n } from '../../i18n';
import { useUser } from '../../stores/sessionStore';
import { useWork } from '../../stores/workStore';
import { Button, Notice } from '../ui';

/** Points an administrator who has no colleagues yet to adding them. Otherwise it draws nothing. */
export default function FirstStepsNotice() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const user = useUser();
  const isAlone = useWork(({ staff }) => staff.length === 1);
  if (!isAlone || !user || !hasDuty(user, 'administer')) return null;

  return (
    <Notice
      testID="first-steps"
      tone="active"
      icon="account-multiple-plus-outline"
      title={t('admin.firstSteps.title')}
      message={t('admin.firstSteps.line')}
      action={
        <Button
          label={t('admin.firstSteps.action')}
          onPress={() => navigation.navigate('AdminAccounts')}
        />
      }
    />
  );
}
