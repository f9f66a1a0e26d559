import { useMemo } from 'react';

import { oncePerObject } from '../utils/oncePerObject';
import { groupOrders } from '../utils/todoGroups';
import { useTodoContracts } from './contractStore';
import { useUser } from './sessionStore';
import { useTodoTasks } from './taskStore';
import { useWork } from './workStore';

// The screen, the tab's badge and the browser's title share one grouping.
const groupsOf = oncePerObject((orders) =>
  oncePerObject((drafts) => oncePerObject((user) => groupOrders({ orders, drafts, user }))),
);

/** To-do's groups of orders, in every property; null while nobody is signed in. */
export function useTodoOrders() {
  const user = useUser();
  return useWork(({ orders, drafts }) => user && groupsOf(orders)(drafts)(user));
}

/** All that waits for the user in every property, by group, in the order shown. */
export function useTodoGroups() {
  const orders = useTodoOrders();
  const contracts = useTodoContracts();
  const inspections = useTodoTasks();
  return useMemo(() => ({ ...orders, contracts, inspections }), [contracts, inspections, orders]);
}
