import { useTodoGroups, useTodoOrders } from '../stores/todoStore';
import { countAll } from '../utils/todoGroups';

// Both count every property, so that choosing one never hides that work has come in at another.

/** The badge on the To-do tab. */
export const useTodoCount = () => countAll(useTodoGroups());

/** The number before the title of the browser's tab: orders for the user to dispatch or accept. */
export function useTitleCount() {
  const { mine = [], toDispatch = [] } = useTodoOrders() ?? {};
  return toDispatch.length + mine.filter(({ status }) => status === 'assigned').length;
}
