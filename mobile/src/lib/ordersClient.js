import { LIMITS } from '@lanetend/rules';

import { callApi, isList, namesId } from './http';

export const postOrder = ({ caller, input }) =>
  callApi({
    caller,
    method: 'post',
    path: '/orders',
    body: input,
    // A finding has one order, so the server answers with an earlier one where there is one.
    expect: (order) =>
      order.id === input.id || Boolean(input.inspectionResultId && order.inspectionResultId),
  });

export const postAction = ({ caller, orderId, input }) =>
  callApi({
    caller,
    method: 'post',
    path: `/orders/${orderId}/events`,
    body: input,
    expect: ({ events }) => Array.isArray(events) && events.some(namesId(input.id)),
  });

export const fetchOrder = ({ caller, id }) =>
  callApi({ caller, path: `/orders/${encodeURIComponent(id)}`, expect: namesId(id) });

export const fetchOrders = ({ caller, ...query }) =>
  callApi({ caller, path: '/orders', query, expect: isList });

export const fetchOrderChanges = ({ caller, propertyId, cursor }) =>
  callApi({
    caller,
    path: '/orders/changes',
    query: { propertyId, cursor, limit: LIMITS.pageMax },
    expect: isList,
  });
