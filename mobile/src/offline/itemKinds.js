import { postFinish, postResult } from '../lib/inspectionsClient';
import { postAction, postOrder } from '../lib/ordersClient';
import { withLinkedOrder } from './taskChanges';

function keepOrder(replica, order, { taskId, findingItemId }) {
  replica.keepReply(order);
  const task = findingItemId && replica.task(taskId);
  if (task) replica.keepTask(withLinkedOrder(task, findingItemId, order.id));
}

const keepTask = (replica, task) => replica.keepTask(task);

/** For each kind of outbox item: the call that sends it, and where its reply is kept. */
export const ITEM_KINDS = {
  order: { send: postOrder, keep: keepOrder },
  action: { send: postAction, keep: keepOrder },
  result: { send: postResult, keep: keepTask },
  finish: { send: postFinish, keep: keepTask },
};
