import { foldText, isOpen } from '@lanetend/rules';

const SUGGESTIONS = 4;

/** `３栋 1201` and `3栋1201` are one place. */
const placeKey = (location) => foldText(location).replace(/\s/g, '');

/**
 * The places that the user has `reported`, then those of the `orders` from the latest back. They
 * come by key, each as `{ location, orders }` with its open orders.
 */
export function placesOf(reported, orders) {
  const places = new Map();
  function placeOf({ location }) {
    const key = placeKey(location);
    if (!places.has(key)) places.set(key, { location, orders: [] });
    return places.get(key);
  }

  reported.forEach(placeOf);
  const latestFirst = orders.filter(isOpen).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  for (const order of latestFirst) placeOf(order).orders.push(order);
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
