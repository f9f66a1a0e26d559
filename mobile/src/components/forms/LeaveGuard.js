import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import DiscardDialog from './DiscardDialog';
import { useEnclosingForm } from './Form';

/** Put inside a `Form`, it asks before its screen is left with unsaved changes. */
export default function LeaveGuard() {
  const navigation = useNavigation();
  const { control, isSending } = useEnclosingForm();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const [heldMove, setHeldMove] = useState(null);

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => {
    // A form's own `onSubmit` leaves the screen once it has saved.
    if (isSending()) navigation.dispatch(data.action);
    else setHeldMove(data.action);
  });

  function leave() {
    setHeldMove(null);
    navigation.dispatch(heldMove);
  }

  return heldMove && <DiscardDialog onDiscard={leave} onStay={() => setHeldMove(null)} />;
}
