import { ORDER_ACTIONS } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';

import { SubmitButton } from '../../../components/forms';
import { Button, ButtonRow, Notice } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useOnline } from '../../../stores/connectionStore';
import { isDestructive } from './actionLooks';

/** The foot of an action's form. An action that cannot be undone has a way out beside it. */
export default function ActionButtons({ action }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const cutOff = !useOnline() && Boolean(ORDER_ACTIONS[action].onlineOnly);

  return (
    <>
      {cutOff && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('order.blocked.offline')} />
      )}
      <ButtonRow>
        {isDestructive(action) && (
          <Button
            variant="quiet"
            size="large"
            label={t('common.back')}
            onPress={navigation.goBack}
            testID="action-dismiss"
          />
        )}
        <SubmitButton
          testID="action-save"
          label={t(`order.form.${action}.submit`)}
          variant={isDestructive(action) ? 'danger' : 'filled'}
          disabled={cutOff}
        />
      </ButtonRow>
    </>
  );
}
