import { useDeferredValue } from 'react';

import OrderRow from '../../../components/orders/OrderRow';

/** The height of the shortest row, with the gap above it. */
const MIN_ROW_HEIGHT = { phone: 134, desk: 74 };

/**
 * True if, by the last layout of `list`, the row at `index` is below the viewport however short the
 * rows before it are. False past the header, where a recycled row is about to scroll into view.
 */
function canDeferRow(list, index, atDesk) {
  const headerHeight = list.getFirstItemOffset();
  const scrollOffset = list.getAbsoluteLastScrollOffset();
  const minTop = headerHeight + index * MIN_ROW_HEIGHT[atDesk ? 'desk' : 'phone'];
  return scrollOffset <= headerHeight && minTop >= scrollOffset + list.getWindowSize().height;
}

/**
 * The `OrderRow` at `index` in the pool. When a filter or a search replaces the rows, one that is
 * below the viewport keeps its previous order until the visible rows have been painted.
 */
export default function PoolRow({ order, index, listRef, ...row }) {
  const previousOrder = useDeferredValue(order);
  const isDeferred = previousOrder !== order && canDeferRow(listRef.current, index, row.atDesk);
  return <OrderRow order={isDeferred ? previousOrder : order} {...row} />;
}
