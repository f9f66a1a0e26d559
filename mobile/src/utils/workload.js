import { canHoldOrders, hasRole, HELD_STATUSES, isOverdue } from '@lanetend/rules';

const NO_LOAD = { open: 0, overdue: 0, unaccepted: 0, onHold: 0 };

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

const names = new Intl.Collator('zh');

const byName = (a, b) => names.compare(a.person.name, b.person.name);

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

/** Who holds what at a property, or at all with null: the most late work first, then the most work. */
export function workloadOf({ orders, staff, propertyId, now }) {
  const here = propertyId ? orders.filter((order) => order.propertyId === propertyId) : orders;
  const loads = loadsOf(here, now);
  const people = staff
    .filter((person) => (propertyId ? canHoldOrders(person, propertyId) : hasRole(person, 'field')))
    .map((person) => ({ id: person.id, person, load: loads.get(person.id) ?? NO_LOAD }))
    .sort((a, b) => b.load.overdue - a.load.overdue || b.load.open - a.load.open || byName(a, b));
  return {
    people,
    heaviest: Math.max(0, ...people.map(({ load }) => load.open)),
    pendingCount: here.filter(({ status }) => status === 'pending').length,
    overdueCount: here.filter((order) => isOverdue(order, now)).length,
  };
}
