import { mayTake } from '@lanetend/rules';

import { useI18n } from '../../i18n';
import { takeAction } from '../../stores/orderActions';
import { useUser } from '../../stores/sessionStore';
import { useStaffMember } from '../../stores/staffStore';
import CallButton from '../CallButton';
import { Button } from '../ui';

/** What a list offers for an order that waits on somebody: accept it, dispatch it, or call them. */
export default function RowAction({ order, disabled, onDispatch }) {
  const { t } = useI18n();
  const user = useUser();
  const awaited = useStaffMember(order.status === 'assigned' && order.assigneeId);

  if (mayTake('accept', order, user)) {
    return (
      <Button
        testID="row-accept"
        label={t('vocabulary.action.accept')}
        disabled={disabled}
        onPress={() => takeAction(order, { action: 'accept' })}
      />
    );
  }
  if (order.status === 'pending' && mayTake('dispatch', order, user)) {
    return (
      <Button
        testID="row-dispatch"
        variant="quiet"
        color="accentText"
        label={t('vocabulary.action.dispatch')}
        disabled={disabled}
        onPress={() => onDispatch(order)}
      />
    );
  }
  return awaited ? (
    <CallButton phone={awaited.phone} name={awaited.name} disabled={disabled} />
  ) : null;
}
