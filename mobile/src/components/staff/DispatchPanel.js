import { useRef, useState } from 'react';

import { useI18n } from '../../i18n';
import { takeActionOnEach } from '../../stores/orderActions';
import PropertiesOf from '../orders/PropertiesOf';
import { Column, Notice, Text } from '../ui';
import CandidatePanel from './CandidatePanel';
import DispatchUrgency from './DispatchUrgency';

/**
 * Gives orders to the person who is tapped. Mount it to open it: it acts on the orders as they were
 * then, so that another dispatcher's choice meanwhile is met as a conflict and not overwritten.
 * `onDone` hears `{ orders, refused }` just before `onClose`.
 */
export default function DispatchPanel({ orders: ordersNow, onDone, onClose }) {
  const { t, describeFailure } = useI18n();
  const [orders] = useState(ordersNow);
  const [changes, setChanges] = useState({});
  const [failure, setFailure] = useState(null);
  const saving = useRef(false);

  async function dispatchTo(person) {
    if (saving.current) return;
    saving.current = true;
    try {
      const values = { action: 'dispatch', assigneeId: person.id, changes };
      const refused = await takeActionOnEach(orders, values);
      if (refused.length === orders.length) throw refused[0].refusal;
      onDone?.({ orders, refused });
      onClose();
    } catch (reason) {
      saving.current = false;
      setFailure(reason);
    }
  }

  const sole = orders.length === 1 ? orders[0] : null;
  const heldCount = sole ? 0 : orders.filter(({ assigneeId }) => assigneeId).length;
  const title = sole
    ? [t(`vocabulary.action.${sole.assigneeId ? 'reassign' : 'dispatch'}`), sole.number].join(' ')
    : t('pool.dispatch.titleMany', { count: orders.length });

  return (
    <CandidatePanel title={title.trim()} orders={orders} onChoose={dispatchTo} onClose={onClose}>
      <Column gap="sm">
        {sole && (
          <Text
            color="textQuiet"
            numberOfLines={2}
          >{`${sole.location} · ${sole.description}`}</Text>
        )}
        <PropertiesOf orders={orders} />
        <DispatchUrgency orders={orders} changes={changes} onChange={setChanges} />
      </Column>
      {heldCount > 0 && (
        <Notice tone="warning" message={t('pool.dispatch.takesAway', { count: heldCount })} />
      )}
      {failure && <Notice tone="danger" message={describeFailure(failure).message} />}
    </CandidatePanel>
  );
}
