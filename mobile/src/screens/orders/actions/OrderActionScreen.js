import { lastChangeOf, mayTake, takesInput } from '@lanetend/rules';
import { useState } from 'react';

import useFormScreen from '../../../components/drafts/useFormScreen';
import AbsentOrderPage from '../../../components/orders/AbsentOrderPage';
import ClosedFormPage from '../../../components/orders/ClosedFormPage';
import { canCorrect, correctAction, draftItem, orderBefore } from '../../../stores/draftActions';
import { takeAction } from '../../../stores/orderActions';
import { savedForm } from '../../../stores/savedForms';
import { useUser } from '../../../stores/sessionStore';
import { useOrder } from '../../../stores/useOrder';
import ActionForm from './ActionForm';
import ChangedMeanwhile from './ChangedMeanwhile';

export default function OrderActionScreen({ navigation, route: { params } }) {
  useFormScreen();
  return params.correct ? (
    <Correction {...params} />
  ) : (
    <NewAction {...params} onBack={navigation.goBack} />
  );
}

/**
 * Acts on the order as it was when the user chose the action, when its last change was `seen`.
 * After a kill, that order comes back with the saved form.
 */
function NewAction({ id, action, seen, onBack }) {
  const formKey = `order/${id}/${action}`;
  const user = useUser();
  const { order: latest, request } = useOrder(id);
  const [order, setOrder] = useState(() => {
    const basis = savedForm(formKey)?.basis;
    return basis && lastChangeOf(basis).id === seen ? basis : latest;
  });
  if (!order && latest) setOrder(latest);

  if (!order) return <AbsentOrderPage request={request} onBack={onBack} />;
  if (!takesInput(action) || !mayTake(action, order, user)) {
    return <ClosedFormPage orderId={id} reason="notAllowed" />;
  }
  return (
    <ActionForm
      key={lastChangeOf(order).id}
      formKey={formKey}
      action={action}
      order={order}
      onSave={(values) => takeAction(order, values)}
    >
      {latest && (
        <ChangedMeanwhile
          action={action}
          seen={order}
          latest={latest}
          onCatchUp={() => setOrder(latest)}
        />
      )}
    </ActionForm>
  );
}

function Correction({ id, correct }) {
  const [{ draft, order }] = useState(() => {
    const item = draftItem(correct);
    return item?.kind === 'action' && canCorrect(item)
      ? { draft: item, order: orderBefore(item) }
      : {};
  });
  if (!draft) return <ClosedFormPage orderId={id} reason="sent" />;

  return (
    <ActionForm
      formKey={`correction/${correct}`}
      action={draft.input.action}
      order={order}
      draft={draft}
      onSave={(values) => correctAction(correct, values)}
    />
  );
}
