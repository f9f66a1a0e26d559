import { useI18n } from '../../i18n';
import { deadlineState, isDraftOrder } from '../../utils/orderState';
import { FactLine } from '../ui';

const LOOKS = {
  ahead: { icon: 'clock-outline' },
  soon: { icon: 'timer-sand', color: 'warning', strong: true },
  overdue: { icon: 'clock-alert-outline', color: 'danger', strong: true },
};

/** The time left. Nothing once the work is over, nor for a draft, whose clock has not started. */
export default function DeadlineLine({ order, now }) {
  const { formatTimeLeft } = useI18n();
  const look = LOOKS[deadlineState(order, now)];
  if (!look || isDraftOrder(order)) return null;
  return (
    <FactLine testID="deadline-line" {...look}>
      {formatTimeLeft(order.dueAt, now)}
    </FactLine>
  );
}
