import axios from 'axios';

import { http } from '../../mobile/src/lib/http.js';

const overHttp = axios.getAdapter('http');

/** Carries a request to the server, even if its sender has stopped waiting. */
export const deliver = (request) => overHttp({ ...request, signal: undefined });

export const noAnswer = () => Promise.reject(new Error('Network Error'));

export const answer = (status, body) => ({
  status,
  headers: {},
  data: typeof body === 'string' ? body : JSON.stringify(body),
});

export const refusal = (status, code) => answer(status, { code, message: code });

/** Puts `carry(request)` between the app and the server. With none, the line is perfect again. */
export function useNetwork(carry = deliver) {
  http.defaults.adapter = async (request) => carry(request);
}
