import { randomUUID } from 'node:crypto';

import { chargeOrder, unpaidOrder } from '../../support/index.js';

export async function probes({ secret, insider, outsider }) {
  const order = await unpaidOrder({ admin: insider }, { description: secret });
  const ownOrder = await unpaidOrder({ admin: outsider });
  const { id } = await chargeOrder(insider, order);

  return {
    'POST /payments': [
      { body: { id: randomUUID(), orderId: order.id } },
      { body: { id, orderId: order.id } },
      { body: { id, orderId: ownOrder.id }, status: 409 },
    ],
    'GET /payments': [{ query: { orderId: order.id } }],
    'GET /payments/{id}': [{ id }],
  };
}
