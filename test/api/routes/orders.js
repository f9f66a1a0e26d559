import { actionBody, orderBody, raiseOrder, uploadPhoto } from '../../support/index.js';

export async function probes({ secret, foreign, insider, own, outsider }) {
  const photoIds = [(await uploadPhoto(insider, foreign.id)).id];
  const order = await raiseOrder(insider, { description: secret, photoIds });
  const ownOrder = await raiseOrder(outsider);
  const { id } = order;

  return {
    'GET /orders': [
      { status: 200 },
      { query: { q: secret }, status: 200 },
      { query: { creatorId: insider.id }, status: 200 },
      { query: { propertyId: foreign.id } },
      { query: { propertyId: [own.id, foreign.id] } },
    ],
    'GET /orders/changes': [
      { query: { propertyId: own.id }, status: 200 },
      { query: { propertyId: foreign.id } },
    ],
    'GET /orders/{id}': [{ id }],
    'POST /orders': [
      { body: orderBody(foreign.id) },
      { body: orderBody(own.id, { sourceOrderId: id }) },
      { body: orderBody(own.id, { id }), status: 409 },
      { body: orderBody(own.id, { photoIds }), status: 422 },
    ],
    'POST /orders/{id}/events': [
      { id, body: actionBody(order, 'comment', { note: 'Hello' }) },
      { id, body: actionBody(ownOrder, 'cancel', { note: 'On a stale base' }) },
      { id: ownOrder.id, body: actionBody(ownOrder, 'comment', { photoIds }), status: 422 },
      {
        id: ownOrder.id,
        body: actionBody(ownOrder, 'dispatch', { assigneeId: insider.id }),
        status: 422,
      },
    ],
  };
}
