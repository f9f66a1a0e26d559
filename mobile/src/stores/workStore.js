import { create } from 'zustand';

import { currentWorkspace } from './sessionStore';

const NO_WORK = {
  /** The open orders of every property with unsent work applied, and any that have just ended. */
  orders: [],
  /** The user's inspection tasks, likewise. */
  tasks: [],
  /** One for each order or task that has items in the outbox. */
  drafts: [],
  unreadableCount: 0,
  properties: [],
  staff: [],
  /** When everything was last compared with the server; null until the first time. */
  refreshedAt: null,
};

/** What the phone holds. Reading it never waits for the network. */
export const useWork = create(() => NO_WORK);

export function showWork(workspace) {
  if (!workspace) return useWork.setState(NO_WORK);
  const { properties, staff, contact } = workspace.replica.parts;
  return useWork.setState({
    ...workspace.view.lists(),
    unreadableCount: workspace.outbox.unreadable.length,
    properties,
    staff,
    refreshedAt: contact.refreshedAt ?? null,
  });
}

let due = false;

/** Many changes in one go, such as a page of the feed, are drawn once. */
export function showWorkSoon() {
  if (due) return;
  due = true;
  queueMicrotask(() => {
    due = false;
    showWork(currentWorkspace());
  });
}
