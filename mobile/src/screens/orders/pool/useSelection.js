import { useCallback, useState } from 'react';

export const MOST_SELECTED = 200;

const byId = (orders) => new Map(orders.slice(0, MOST_SELECTED).map((order) => [order.id, order]));

/**
 * The ticked orders by id, or null while the user is not selecting. Each is kept as it was when it
 * was ticked, so that what somebody else does to it meanwhile is met as a conflict.
 */
export default function useSelection() {
  const [ticked, setTicked] = useState(null);

  const toggle = useCallback((order) => {
    setTicked((before) => {
      const after = new Map(before);
      if (!after.delete(order.id) && after.size < MOST_SELECTED) after.set(order.id, order);
      return after;
    });
  }, []);
  const selectOnly = useCallback((orders) => setTicked(byId(orders)), []);
  const start = useCallback(() => setTicked(new Map()), []);
  const end = useCallback(() => setTicked(null), []);

  return { ticked, toggle, selectOnly, start, end };
}
