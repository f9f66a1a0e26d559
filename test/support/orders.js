import { randomUUID } from 'node:crypto';

import { uploadPhoto } from './photos.js';

/** The body of `POST /orders`. */
export const orderBody = (propertyId, fields) => ({
  id: randomUUID(),
  propertyId,
  type: 'cleaning',
  location: 'Block 3 lobby',
  description: 'Water on the floor by the lifts',
  priority: 'normal',
  isPaid: fields?.amountCents != null,
  ...(fields?.type === 'customer' && { customerName: 'Resident', customerUnit: '3-1202' }),
  ...fields,
});

/** The body of `POST /orders/{id}/events`, based on the order as given. */
export const actionBody = (order, action, fields) => ({
  id: randomUUID(),
  action,
  ...(!fields?.afterEventId && { baseUpdatedAt: order.updatedAt }),
  ...fields,
});

/** In the person's first property, unless `fields` names another. */
export const raiseOrder = (person, fields) =>
  person.post('/orders', orderBody(person.propertyIds[0], fields));

export const act = (person, order, action, fields) =>
  person.post(`/orders/${order.id}/events`, actionBody(order, action, fields));

export async function completeOrder(person, order, fields) {
  const photo = await uploadPhoto(person, order.propertyId);
  return act(person, order, 'complete', { note: 'Done', photoIds: [photo.id], ...fields });
}

/** Raises an order with `fields` and brings it to a status. The admin plays any part not given. */
export async function orderIn(
  { admin },
  status,
  { creator = admin, assignee = admin, ...fields } = {},
) {
  const nextStep = {
    pending: (order) =>
      status === 'cancelled'
        ? act(admin, order, 'cancel', { note: 'Reported twice' })
        : act(admin, order, 'dispatch', { assigneeId: assignee.id }),
    assigned: (order) => act(assignee, order, 'accept'),
    in_progress: (order) => completeOrder(assignee, order),
    completed: (order) =>
      order.paymentStatus === 'unpaid'
        ? act(admin, order, 'record_payment', { note: 'Cash' })
        : act(admin, order, 'close'),
  };

  let order = await raiseOrder(creator, fields);
  while (order.status !== status) order = await nextStep[order.status](order);
  return order;
}
