import { currentWorkspace } from './sessionStore';
import { sendAtOnce } from './submitStore';

// As with orders, each resolves once the write is saved on the phone.

async function saveAndSend(write) {
  const item = await write(currentWorkspace().tasks);
  sendAtOnce([item]);
  return item.id;
}

/** `values` are `{ id?, itemId, outcome, abnormalType?, note?, photoId }`. */
export const recordResult = (task, values) => saveAndSend((tasks) => tasks.record(task, values));

/** Throws the refusal `incomplete`, with `extra.itemIds`, while an item lacks its result. */
export const finishTask = (task) => saveAndSend((tasks) => tasks.finish(task));

/** `finding` is `{ task, item, result, abnormalLabel }`. Returns the id of its one order. */
export const raiseOrderFromFinding = async (finding) =>
  finding.result.linkedOrderId ?? saveAndSend((tasks) => tasks.raiseOrder(finding));
