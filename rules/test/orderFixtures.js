import { randomUUID } from 'node:crypto';

import {
  actionInput,
  applyAction,
  openOrder,
  orderInput,
  parseInput,
  verifyAction,
} from '@lanetend/rules';

export const NOW = Date.parse('2027-01-07T02:00:00.000Z');

const propertyId = randomUUID();

const person = (name, ...roles) => ({ id: randomUUID(), name, roles, propertyIds: [propertyId] });

export const people = {
  creator: person('creator', 'quality'),
  dispatcher: person('dispatcher', 'dispatcher'),
  worker: person('worker', 'field'),
  colleague: person('colleague', 'field'),
  steward: person('steward', 'steward'),
  manager: person('manager', 'manager'),
};

export const orderValues = (values) => ({
  id: randomUUID(),
  propertyId,
  type: 'cleaning',
  location: '3号楼大堂',
  description: '地面有积水',
  priority: 'normal',
  isPaid: false,
  ...values,
});

export const raise = (values, now = NOW) =>
  openOrder(parseInput(orderInput, orderValues(values)), { actor: people.creator, now });

/** Checks and applies an action as both the server and the phone do. */
export function take(order, actor, values, now = NOW) {
  const stamp = { id: randomUUID(), baseUpdatedAt: order.updatedAt };
  const input = parseInput(actionInput, { ...stamp, ...values });
  const assignee = Object.values(people).find(({ id }) => id === input.assigneeId);
  verifyAction(order, input, { actor, assignee, now });
  return applyAction(order, input, { actor, assignee, now });
}

export const assigned = (values) =>
  take(raise(values), people.dispatcher, { action: 'dispatch', assigneeId: people.worker.id });

export const accepted = (values) => take(assigned(values), people.worker, { action: 'accept' });

export const completed = (values) =>
  take(accepted(values), people.worker, {
    action: 'complete',
    note: '已清理',
    photoIds: [randomUUID()],
  });
