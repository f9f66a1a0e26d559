import { foldText, isOpen } from '@lanetend/rules';

const SUGGESTIONS = 4;

/** `３栋 1201` and `3栋1201` are one place. */
const placeKey = (location) => foldText(location).replace(/\s/g, '');

/**
 * The places of these orders, by key, each as `{ location, orders }` with its open orders. Those
 * that the user reported come first, and the latest before the earlier.
 */
export function placesOf(orders, userId) {
  const isOwn = (order) => Number(order.creatorId === userId);
  const byRecency = (a, b) => isOwn(b) - isOwn(a) || (a.createdAt < b.createdAt ? 1 : -1);

  const places = new Map();
  for (const order of [...orders].sort(byRecency)) {
    const key = placeKey(order.location);
    if (!places.has(key)) places.set(key, { location: order.location, orders: [] });
    if (isOpen(order)) places.get(key).orders.push(order);
  }
  return places;
}

export const openOrdersAt = (places, typed) => places.get(placeKey(typed))?.orders ?? [];

/** Recent locations that would finish what has been typed. */
export function suggestLocations(places, typed) {
  const part = placeKey(typed);
  return [...places]
    .filter(([key]) => key !== part && key.includes(part))
    .slice(0, SUGGESTIONS)
    .map(([, { location }]) => location);
}
