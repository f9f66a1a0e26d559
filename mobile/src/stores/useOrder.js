import { useMemo, useState } from 'react';

import { fetchOrder } from '../lib/ordersClient';
import { overlayOrder } from '../offline/overlay';
import { oncePerObject } from '../utils/oncePerObject';
import { useDraft } from './draftActions';
import { useRequest } from './requests';
import { useUser } from './sessionStore';
import { useWork } from './workStore';

// A selector runs several times a render, so each list of orders is scanned only once.
const indexById = oncePerObject((orders) => new Map(orders.map((order) => [order.id, order])));
const filterReworks = oncePerObject((orders) => orders.filter((order) => order.sourceOrderId));

/** The open order whose `sourceOrderId` is `id`, if there is one. */
export const useOpenRework = (id) =>
  useWork(({ orders }) => filterReworks(orders).find((order) => order.sourceOrderId === id));

/**
 * One order with its unsent work applied. An open order comes from the phone and makes no request.
 * Any other comes from the server, and while there is no `order`, `request` says why.
 */
export function useOrder(id) {
  const user = useUser();
  const draft = useDraft(id);
  const held = useWork(({ orders }) => indexById(orders).get(id));
  const request = useRequest(fetchOrder, { id }, { enabled: Boolean(id) && !held });

  // An order that ends while it is on screen leaves the phone, and stays up until it is fetched.
  const [lastHeld, setLastHeld] = useState(held);
  if (held && held !== lastHeld) setLastHeld(held);

  const gone = request.error?.code === 'not_found';
  const order = useMemo(() => {
    if (held || gone) return held;
    const left = lastHeld?.id === id && lastHeld?.syncState === 'synced' ? lastHeld : undefined;
    const stored = left?.revision > request.data?.revision ? left : (request.data ?? left);
    return stored && overlayOrder(stored, draft?.items ?? [], user);
  }, [draft, gone, held, id, lastHeld, request.data, user]);

  return { order, request };
}
