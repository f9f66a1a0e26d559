import { callApi, isList, namesId } from './http';

export const listLivePayments = ({ caller, orderId }) =>
  callApi({ caller, path: '/payments', query: { orderId }, expect: isList });

export const fetchPayment = ({ caller, id }) =>
  callApi({ caller, path: `/payments/${id}`, expect: namesId(id) });

export const postPayment = ({ caller, input }) =>
  callApi({ caller, method: 'post', path: '/payments', body: input, expect: namesId(input.id) });
