import { lastChangeOf, takesInput } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';

import { canCorrect, draftItem } from '../../../stores/draftActions';
import { takeAction } from '../../../stores/orderActions';

/** The screen on which an action is taken, as arguments for `navigate`; null if a tap is enough. */
function screenOf(action, order) {
  const { id } = order;
  if (action === 'charge') return ['Payment', { orderId: id }];
  if (action === 'rework') return ['NewOrder', { sourceOrderId: id }];
  if (!takesInput(action)) return null;

  // An order that the office has never had is changed in place, not by a second record.
  const unsent = ['edit', 'reprice'].includes(action) && draftItem(id);
  if (unsent && canCorrect(unsent)) return ['NewOrder', { correct: id }];
  return ['OrderAction', { id, action, seen: lastChangeOf(order).id }];
}

/** Returns `take(step)`. A dispatch is left to `onDispatch`, since its panel needs a place. */
export default function useTakeStep(order, onDispatch) {
  const navigation = useNavigation();
  return ({ action }) => {
    if (action === 'dispatch') return onDispatch();
    const screen = screenOf(action, order);
    return screen ? navigation.navigate(...screen) : takeAction(order, { action });
  };
}
