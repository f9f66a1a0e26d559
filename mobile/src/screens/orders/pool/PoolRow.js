import { useDeferredValue } from 'react';

import OrderRow from '../../../components/orders/OrderRow';

/** The height of the shortest row, with the gap above it. */
const MIN_ROW_HEIGHT = { phone: 134, desk: 74 };

/** An upper bound on the rows that `list` shows of a new view, which starts at its first row. */
function countVisibleRows(list, atDesk) {
  const headerHeight = Math.max(0, list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset());
  const rowHeight = atDesk ? MIN_ROW_HEIGHT.desk : MIN_ROW_HEIGHT.phone;
  return Math.ceil((list.getWindowSize().height - headerHeight) / rowHeight);
}

/**
 * The `OrderRow` at `index` in the pool. When `viewKey` changes, a row below the viewport keeps its
 * previous order until the visible rows have been painted.
 */
export default function PoolRow({ order, index, viewKey, listRef, ...row }) {
  const previousOrder = useDeferredValue(order);
  const isViewChanging = useDeferredValue(viewKey) !== viewKey;
  const isDeferred = isViewChanging && index >= countVisibleRows(listRef.current, row.atDesk);
  return <OrderRow order={isDeferred ? previousOrder : order} {...row} />;
}
