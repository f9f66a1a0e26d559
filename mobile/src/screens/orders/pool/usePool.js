import { useEffect, useMemo, useState } from 'react';

import useSteadyList from '../../../components/orders/useSteadyList';
import { fetchOrders } from '../../../lib/ordersClient';
import { sortedPool, usePoolView } from '../../../stores/poolStore';
import { usePagedRequest } from '../../../stores/requests';
import { useWork } from '../../../stores/workStore';
import { filterPool, isEndedStatus, toOrdersQuery } from '../../../utils/poolFilters';

const TYPING_PAUSE = 250;

/** Closed and cancelled orders. The server is asked once the typing pauses. */
function useEndedOrders(view, wanted) {
  const [settledSearch, setSettledSearch] = useState(view.search);
  useEffect(() => {
    const timer = wanted && setTimeout(setSettledSearch, TYPING_PAUSE, view.search);
    return () => clearTimeout(timer);
  }, [view.search, wanted]);

  const enabled = wanted && settledSearch === view.search;
  return usePagedRequest(fetchOrders, wanted ? toOrdersQuery(view) : {}, { enabled });
}

/** What the pool shows. Its `query` is the phone's own orders, or a request for ended ones. */
export default function usePool() {
  const view = usePoolView();
  const live = useWork((work) => work.orders);
  const { shown: orders, now, listProps } = useSteadyList(live, JSON.stringify(view));
  const { rows, counts, overdueCount } = useMemo(
    () => filterPool(sortedPool(orders, view.sort), view, now),
    [now, orders, view],
  );

  const [isFilterPanelOpen, setFilterPanelOpen] = useState(false);
  const ended = isEndedStatus(view.status);
  const request = useEndedOrders(view, ended);
  return {
    view,
    ended,
    now,
    counts,
    overdueCount,
    isFilterPanelOpen,
    setFilterPanelOpen,
    query: ended ? request : { data: rows, items: rows },
    listProps: ended ? { ...listProps, onRefresh: request.refetch } : listProps,
  };
}
