import { canHoldOrders, HELD_STATUSES, isOverdue } from '@lanetend/rules';

export const NO_LOAD = { open: 0, overdue: 0, unaccepted: 0, onHold: 0 };

/** What each assignee holds, by their id. */
export function loadsOf(orders, now) {
  const loads = new Map();
  for (const order of orders) {
    if (!HELD_STATUSES.includes(order.status)) continue;
    if (!loads.has(order.assigneeId)) loads.set(order.assigneeId, { ...NO_LOAD });
    const load = loads.get(order.assigneeId);
    load.open += 1;
    if (isOverdue(order, now)) load.overdue += 1;
    if (order.status === 'assigned') load.unaccepted += 1;
    if (order.holdReason) load.onHold += 1;
  }
  return loads;
}

const byName = (a, b) => a.person.name.localeCompare(b.person.name, 'zh');

/**
 * Who could be given `orders`, best first: those who can take most of them, then the matching
 * trade, then the lightest load. `takes` is how many they can take; 0 for one who holds them already.
 */
export function rankCandidates({ staff, orders, loads }) {
  return staff
    .flatMap((person) => {
      const within = orders.filter(({ propertyId }) => canHoldOrders(person, propertyId));
      if (within.length === 0) return [];
      return {
        person,
        load: loads.get(person.id) ?? NO_LOAD,
        covers: within.length,
        takes: within.filter(({ assigneeId }) => assigneeId !== person.id).length,
        matches: within.filter(({ type }) => person.trades.includes(type)).length,
      };
    })
    .sort(
      (a, b) =>
        Math.sign(b.takes) - Math.sign(a.takes) ||
        b.covers - a.covers ||
        b.matches - a.matches ||
        a.load.open - b.load.open ||
        a.load.overdue - b.load.overdue ||
        byName(a, b),
    );
}

/** The field staff of a property, or of all with null: the most late work first, then the most work. */
export const rankWorkload = ({ staff, propertyId, loads }) =>
  staff
    .filter((person) => canHoldOrders(person, propertyId ?? person.propertyIds[0]))
    .map((person) => ({ person, load: loads.get(person.id) ?? NO_LOAD }))
    .sort((a, b) => b.load.overdue - a.load.overdue || b.load.open - a.load.open || byName(a, b));
