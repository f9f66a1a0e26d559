import { useI18n } from '../../i18n';
import { hasUnsentCompletion, isDraftOrder } from '../../utils/orderState';
import { Pill } from '../ui';

const TONES = {
  draft: 'neutral',
  pending: 'warning',
  assigned: 'info',
  in_progress: 'active',
  completed: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

/** Work that was completed on this phone does not look delivered until the office has it. */
export default function OrderStatus({ order, ...pill }) {
  const { t } = useI18n();
  const status = isDraftOrder(order) && order.status === 'pending' ? 'draft' : order.status;
  const look = hasUnsentCompletion(order)
    ? { tone: 'warning', label: t('pool.row.completedUnsent') }
    : { tone: TONES[status], label: t(`vocabulary.status.${status}`) };
  return <Pill testID="order-status" {...look} {...pill} />;
}
