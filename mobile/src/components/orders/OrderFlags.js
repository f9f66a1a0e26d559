import { formatYuan, isUnfinished } from '@lanetend/rules';

import { useI18n } from '../../i18n';
import { hasUnsentCompletion } from '../../utils/orderState';
import SyncPill from '../drafts/SyncPill';
import { Pill, Row } from '../ui';

/** Urgent, on hold, unpaid and unsent. It draws nothing for an order that is none of them. */
export default function OrderFlags({ order, style }) {
  const { t } = useI18n();
  const urgent = order.priority === 'urgent' && isUnfinished(order);
  const onHold = Boolean(order.holdReason);
  const unpaid = order.paymentStatus === 'unpaid';
  const syncState = order.syncState ?? 'synced';
  const statusShowsSyncState = syncState === 'local' && hasUnsentCompletion(order);
  const showsSyncPill = syncState !== 'synced' && !statusShowsSyncState;
  if (!showsSyncPill && !urgent && !onHold && !unpaid) return null;

  return (
    <Row wrap gap="xs" style={style}>
      {urgent && <Pill tone="danger" icon="flash" label={t('vocabulary.priority.urgent')} />}
      {onHold && <Pill icon="pause" label={t('vocabulary.onHold')} />}
      {unpaid && (
        <Pill
          tone="warning"
          label={`${t('vocabulary.paymentStatus.unpaid')} ${formatYuan(order.amountCents)}`}
        />
      )}
      {showsSyncPill && <SyncPill syncState={syncState} />}
    </Row>
  );
}
