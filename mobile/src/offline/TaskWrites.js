import {
  missingItemIds,
  orderFromFinding,
  parseInput,
  Refusal,
  resultInput,
  toInstant,
} from '@lanetend/rules';

import { newId } from '../utils/ids';
import { siteNow } from '../utils/siteClock';

/** Checks what a user does on an inspection, and puts it in the outbox as the task's one chain. */
export class TaskWrites {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** `values` are a `resultInput` without the task, whose id is optional. */
  record(task, values) {
    const stamp = { id: newId(), taskId: task.id, at: toInstant(siteNow()) };
    const input = parseInput(resultInput, { ...stamp, ...values });

    // An earlier result that never left need not be sent, and must not hold the chain if it was
    // refused. One that an order was raised from has to go first all the same.
    const items = this.#workspace.outbox.itemsOf(task.id);
    const raisedFrom = new Set(items.map((item) => item.input.inspectionResultId));
    const replaces = items
      .filter((item) => item.input.itemId === input.itemId && !item.sent)
      .map(({ id }) => id)
      .filter((id) => id !== input.id && !raisedFrom.has(id));
    return this.#save(task, { id: input.id, kind: 'result', input, replaces });
  }

  finish(task) {
    const itemIds = missingItemIds(task);
    if (itemIds.length > 0) throw new Refusal('incomplete', { extra: { itemIds } });
    return this.#save(task, { id: newId(), kind: 'finish', input: { at: toInstant(siteNow()) } });
  }

  /** `finding` is `{ task, item, result, abnormalLabel }`. */
  raiseOrder(finding) {
    const { task, item } = finding;
    return this.#workspace.orders.raise(orderFromFinding(finding), {
      chainId: task.id,
      taskId: task.id,
      findingItemId: item.id,
    });
  }

  #save({ id: taskId, propertyId, routeName, dueDate, items }, fields) {
    const subject = {
      routeName,
      dueDate,
      itemName: items.find(({ id }) => id === fields.input.itemId)?.name,
      propertyName: this.#workspace.propertyName(propertyId),
    };
    return this.#workspace.save({ chainId: taskId, taskId, propertyId, subject, ...fields });
  }
}
