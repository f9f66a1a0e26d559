import { useMemo } from 'react';

import { useToday } from '../i18n';
import { useChosenPropertyId } from './propertyStore';
import { useWork } from './workStore';

const { compare } = new Intl.Collator('zh', { numeric: true });

const byRoute = (a, b) =>
  compare(a.routeName, b.routeName) ||
  compare(a.routeId, b.routeId) ||
  compare(b.dueDate, a.dueDate);

const needsWork = (task) => !task.finishedAt || task.syncState !== 'synced';

/** Today's tasks, and those of earlier days that still need work: each by route, latest first. */
function useTasksByDay(propertyId) {
  const tasks = useWork((work) => work.tasks);
  const day = useToday();
  return useMemo(() => {
    const inOrder = tasks
      .filter((task) => !propertyId || task.propertyId === propertyId)
      .sort(byRoute);
    return {
      today: inOrder.filter((task) => task.dueDate >= day),
      earlier: inOrder.filter((task) => task.dueDate < day && needsWork(task)),
    };
  }, [day, propertyId, tasks]);
}

/** `{ today, earlier }` in the chosen property. */
export const useChosenTasks = () => useTasksByDay(useChosenPropertyId());

/** The unfinished tasks of every property and any with unsent work, today's first. */
export function useTodoTasks() {
  const { today, earlier } = useTasksByDay(null);
  return useMemo(() => [...today.filter(needsWork), ...earlier], [earlier, today]);
}

/** One task with its unsent work applied, if the phone holds it. */
export const useTask = (id) => useWork(({ tasks }) => tasks.find((task) => task.id === id));
