import { useState } from 'react';

import useFormScreen from '../../../components/drafts/useFormScreen';
import AbsentOrderPage from '../../../components/orders/AbsentOrderPage';
import ClosedFormPage from '../../../components/orders/ClosedFormPage';
import { Notice } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { correctOrder, draftItem } from '../../../stores/draftActions';
import { raiseOrder } from '../../../stores/orderActions';
import { useChosenPropertyId } from '../../../stores/propertyStore';
import { useUser } from '../../../stores/sessionStore';
import { useOrder } from '../../../stores/useOrder';
import OrderForm from './OrderForm';
import { blankValues, draftValues, reworkValues } from './startingValues';

export default function NewOrderScreen({ navigation, route: { params = {} } }) {
  useFormScreen();
  if (params.correct) return <Correction navigation={navigation} id={params.correct} />;
  if (params.sourceOrderId) return <Rework navigation={navigation} id={params.sourceOrderId} />;
  return <FreshOrder navigation={navigation} />;
}

function FreshOrder({ navigation }) {
  const { t } = useI18n();
  const user = useUser();
  const propertyId = useChosenPropertyId();

  async function save(values) {
    await raiseOrder(values);
    navigation.goBack();
  }

  return (
    <OrderForm
      formKey="order/new"
      title={t('vocabulary.action.create')}
      defaultValues={blankValues(user, propertyId)}
      onSave={save}
    />
  );
}

function Rework({ navigation, id }) {
  const { t } = useI18n();
  const { order, request } = useOrder(id);
  if (!order) return <AbsentOrderPage request={request} onBack={navigation.goBack} />;

  return (
    <OrderForm
      formKey={`order/${id}/rework`}
      title={t('vocabulary.action.rework')}
      defaultValues={reworkValues(order)}
      onSave={async (values) => navigation.replace('OrderDetail', { id: await raiseOrder(values) })}
    >
      <Notice icon="backup-restore" message={t('order.new.reworkOf', { number: order.number })} />
    </OrderForm>
  );
}

function Correction({ navigation, id }) {
  const { t } = useI18n();
  const [item] = useState(() => draftItem(id));
  if (item?.kind !== 'order') return <ClosedFormPage orderId={id} reason="sent" />;

  async function save(values) {
    await correctOrder(id, values);
    navigation.goBack();
  }

  return (
    <OrderForm
      formKey={`correction/${id}`}
      title={t('order.new.correct')}
      defaultValues={draftValues(item.input)}
      draft={item}
      onSave={save}
    />
  );
}
