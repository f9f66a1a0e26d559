import { hasRole } from '@lanetend/rules';
import { useMemo } from 'react';

import useShowInPool from '../../components/orders/useShowInPool';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { useUser } from '../../stores/sessionStore';
import { useWork } from '../../stores/workStore';
import { filterPool, NO_FILTERS } from '../../utils/poolFilters';

/** What a dispatcher keeps an eye on besides their own work: counts that lead to the pool. */
export default function useWatchedCards(now) {
  const showInPool = useShowInPool();
  const propertyId = useChosenPropertyId();
  const watches = hasRole(useUser(), 'dispatcher');
  const orders = useWork((work) => watches && work.orders);
  const pool = useMemo(
    () =>
      orders && filterPool(orders, { ...NO_FILTERS, status: 'open', search: '', propertyId }, now),
    [now, orders, propertyId],
  );
  if (!pool) return [];

  return [
    {
      name: 'overdue',
      count: pool.overdueCount,
      ink: 'danger',
      open: () => showInPool({ overdue: true }),
    },
    {
      name: 'unaccepted',
      count: pool.counts.assigned,
      open: () => showInPool({ status: 'assigned' }),
    },
  ];
}
