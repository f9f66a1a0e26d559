import { randomUUID } from 'node:crypto';

import { orderIn } from './orders.js';

/** A completed order that waits for ¥50.00, unless `fields` says otherwise. */
export const unpaidOrder = (office, fields) =>
  orderIn(office, 'completed', { amountCents: 5000, ...fields });

export const chargeOrder = (person, order, id = randomUUID()) =>
  person.post('/payments', { id, orderId: order.id });

/** What each `payment` event of an order's timeline says. */
export const paymentsOn = (order) => order.events.flatMap(({ payment }) => payment ?? []);
