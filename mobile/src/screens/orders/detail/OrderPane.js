import DraftNotice from '../../../components/drafts/DraftNotice';
import AbsentOrderPage from '../../../components/orders/AbsentOrderPage';
import OrderStatus from '../../../components/orders/OrderStatus';
import { Screen, ScreenHeader } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { refreshWork } from '../../../stores/refreshStore';
import { useOrder } from '../../../stores/useOrder';
import StepBar from '../actions/StepBar';
import ChargeCard from './ChargeCard';
import OrderLinks from './OrderLinks';
import OrderNotices from './OrderNotices';
import PeopleCard from './PeopleCard';
import ProblemCard from './ProblemCard';
import Timeline from './Timeline';
import WorkCard from './WorkCard';

/** The whole of one order. Beside a list it has no `onBack`. */
export default function OrderPane({ id, onBack }) {
  const { t } = useI18n();
  const { order, request } = useOrder(id);
  if (!order) return <AbsentOrderPage request={request} onBack={onBack} />;

  return (
    <Screen
      key={id}
      testID="order-detail"
      onRefresh={request.isEnabled ? request.refetch : refreshWork}
      header={
        <ScreenHeader
          caption={t(`vocabulary.orderType.${order.type}`)}
          title={order.number ?? t('order.unnumbered')}
          onBack={onBack}
          status={<OrderStatus order={order} size="large" />}
        />
      }
      footer={<StepBar order={order} />}
    >
      <DraftNotice id={id} />
      <OrderNotices order={order} />
      <ProblemCard order={order} />
      <ChargeCard order={order} />
      <WorkCard order={order} />
      <PeopleCard order={order} />
      <OrderLinks order={order} />
      <Timeline events={order.events} />
    </Screen>
  );
}
