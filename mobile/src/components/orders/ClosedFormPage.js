import { useNavigation } from '@react-navigation/native';

import { useI18n } from '../../i18n';
import { Button, EmptyState, Screen, ScreenHeader } from '../ui';

/** Stands in for a form whose moment has passed. `reason` is `sent` or `notAllowed`. */
export default function ClosedFormPage({ orderId, reason }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openOrder = () => navigation.popTo('OrderDetail', { id: orderId });

  return (
    <Screen header={<ScreenHeader title={t('order.title')} onBack={navigation.goBack} />}>
      <EmptyState
        icon="lock-outline"
        title={t(`order.closedForm.${reason}`)}
        message={t('order.closedForm.message')}
        action={<Button variant="quiet" label={t('order.closedForm.open')} onPress={openOrder} />}
      />
    </Screen>
  );
}
