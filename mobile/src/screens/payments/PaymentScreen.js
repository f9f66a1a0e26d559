import { useIsFocused } from '@react-navigation/native';

import AbsentOrderPage from '../../components/orders/AbsentOrderPage';
import { Button, Screen, ScreenHeader } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useOrder } from '../../stores/useOrder';
import { usePaymentCode } from '../../stores/usePaymentCode';
import OrderRecap from '../orders/actions/OrderRecap';
import CodeCard from './CodeCard';
import OutcomeCard from './OutcomeCard';
import stageOf from './stageOf';

const REGENERATE = { label: 'payments.regenerate' };

/** The stages from which a new code is the way on. The others lead back to the order. */
const RENEWALS = {
  opening: { ...REGENERATE, variant: 'quiet', disabled: true },
  live: { ...REGENERATE, variant: 'quiet' },
  expired: REGENERATE,
  failed: REGENERATE,
  noCode: { label: 'common.retry' },
};

export default function PaymentScreen({ navigation, route: { params } }) {
  const { order, request } = useOrder(params.orderId);
  if (!order) return <AbsentOrderPage request={request} onBack={navigation.goBack} />;
  return <PaymentPage order={order} navigation={navigation} />;
}

function PaymentPage({ order, navigation }) {
  const { t } = useI18n();
  const code = usePaymentCode(order, useIsFocused());
  const stage = stageOf(order, code);
  const renewal = RENEWALS[stage];

  const header = (
    <ScreenHeader caption={order.number} title={t('payments.title')} onBack={navigation.goBack} />
  );
  const footer = renewal ? (
    <Button
      {...renewal}
      size="large"
      icon="refresh"
      label={t(renewal.label)}
      onPress={code.regenerate}
    />
  ) : (
    <Button
      size="large"
      label={t('payments.backToOrder')}
      onPress={() => navigation.popTo('OrderDetail', { id: order.id })}
    />
  );

  return (
    <Screen testID="payment" width="narrow" header={header} footer={footer}>
      {stage === 'live' || stage === 'opening' ? (
        <CodeCard
          amountCents={(code.payment ?? order).amountCents}
          content={code.payment?.qrContent}
          secondsLeft={code.secondsLeft}
          isOutOfTouch={code.isOutOfTouch}
        />
      ) : (
        <OutcomeCard stage={stage} order={order} failure={code.failure} />
      )}
      <OrderRecap order={order} />
    </Screen>
  );
}
