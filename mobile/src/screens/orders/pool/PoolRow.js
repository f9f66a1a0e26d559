import { useDeferredValue } from 'react';

import OrderRow from '../../../components/orders/OrderRow';

/** The height of the shortest row, with the gap above it. */
const MIN_ROW_HEIGHT = { phone: 134, desk: 74 };

/**
 * True if, by the last layout of `list`, the row at `index` is below the viewport however short the
 * rows before it are. False past the header, where a recycled row is about to scroll into view.
 */
function canDeferRow(list, { index, coveredHeight, atDesk }) {
  const headerHeight = list.getFirstItemOffset();
  const scrollOffset = list.getAbsoluteLastScrollOffset();
  const minTop = headerHeight + index * MIN_ROW_HEIGHT[atDesk ? 'desk' : 'phone'];
  const viewportBottom = scrollOffset + list.getWindowSize().height - coveredHeight;
  return scrollOffset <= headerHeight && minTop >= viewportBottom;
}

/**
 * The `OrderRow` at `index` in the pool. When a filter or a search replaces the rows, one that is
 * below the viewport keeps its previous order until the visible rows have been painted.
 * `coveredHeight` is how much of the viewport's bottom a panel hides.
 */
export default function PoolRow({ order, index, listRef, coveredHeight, ...row }) {
  const previousOrder = useDeferredValue(order);
  const isDeferred =
    previousOrder !== order &&
    canDeferRow(listRef.current, { index, coveredHeight, atDesk: row.atDesk });
  return <OrderRow order={isDeferred ? previousOrder : order} {...row} />;
}
