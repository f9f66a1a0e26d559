import { useI18n } from '../../i18n';
import { acceptanceWait } from '../../utils/orderState';
import { FactLine } from '../ui';

const PATIENT = { icon: 'account-clock-outline' };
const WARNING = { icon: 'alert-outline', color: 'warning', strong: true };

/** How long an assigned order has gone unaccepted. It draws nothing for any other. */
export default function UnacceptedLine({ order, now }) {
  const { t, formatDuration } = useI18n();
  const wait = acceptanceWait(order, now);
  if (!wait) return null;
  return (
    <FactLine testID="unaccepted-line" {...(wait.tooLong ? WARNING : PATIENT)}>
      {t(wait.tooLong ? 'pool.row.stillUnaccepted' : 'pool.row.unaccepted', {
        duration: formatDuration(wait.waited),
      })}
    </FactLine>
  );
}
