import { isUnfinished } from '@lanetend/rules';

import { useI18n } from '../../i18n';
import { FactLine } from '../ui';
import DeadlineLine from './DeadlineLine';
import UnacceptedLine from './UnacceptedLine';

/** The time left or, once the work is over, when it ended. */
export function WhenLine({ order, now }) {
  const { t, formatInstant } = useI18n();
  if (isUnfinished(order)) return <DeadlineLine order={order} now={now} />;
  const time = formatInstant(order.closedAt ?? order.completedAt ?? order.updatedAt);
  return (
    <FactLine icon="calendar-check-outline">
      {t(`pool.row.since.${order.status}`, { time })}
    </FactLine>
  );
}

/** Who holds the order, unless `named` is off, and how long they have left it unaccepted. */
export function HolderLines({ order, now, named }) {
  return (
    <>
      {named && order.assigneeId ? (
        <FactLine icon="account-outline">{order.assigneeName}</FactLine>
      ) : null}
      <UnacceptedLine order={order} now={now} />
    </>
  );
}
