import axios from 'axios';

import { readJson } from '../utils/readJson';
import { RequestFailure } from './RequestFailure';
import { watchForSilence } from './silenceWatch';

export const http = axios.create({ validateStatus: null });

let app = { locale: () => 'zh', onContact() {}, onUnauthenticated() {} };

/** Hands this layer what it needs from the app, which it cannot import. */
export function connectHttp(callbacks) {
  app = callbacks;
}

/** Where and how a caller reaches an API path; also the `source` of an image that needs sign-in. */
export const addressOf = ({ serverUrl, token }, path) => ({
  uri: `${serverUrl}/api${path}`,
  headers: token ? { Authorization: `Bearer ${token}` } : {},
});

export const isList = (reply) => Array.isArray(reply.items);

export const namesId = (id) => (reply) => reply.id === id;

function failureOf({ status, data }) {
  const body = data instanceof ArrayBuffer ? readJson(new TextDecoder().decode(data)) : data;
  const ours = status >= 400 && typeof body?.code === 'string' && typeof body.message === 'string';
  return new RequestFailure(ours ? 'refused' : 'foreign', { status, body: ours ? body : null });
}

async function exchange({ caller, method, path, query, body, responseType, patience, expect }) {
  const { uri, headers } = addressOf(caller, path);
  const watch = watchForSilence(caller.signal, patience);
  const response = await http
    .request({
      url: uri,
      method,
      params: query,
      data: body,
      responseType,
      headers: { ...headers, 'Accept-Language': app.locale() },
      ...watch.options,
    })
    .catch(() => Promise.reject(new RequestFailure('unreachable')))
    .finally(watch.end);

  const { status, data } = response;
  if (status === 204 && !expect) return null;
  const isRecord = status < 300 && typeof data === 'object' && data !== null;
  if (isRecord && (!expect || expect(data, response.headers['content-type'] ?? ''))) return data;
  throw failureOf(response);
}

/**
 * Calls the API as `caller`, `{ serverUrl, token?, signal? }`, and returns the reply's body or
 * throws a RequestFailure. A success that fails `expect(body, contentType)` is somebody else's.
 * `patience` is how long the server may stay silent, for work that takes it a while.
 */
export async function callApi(request) {
  const { caller } = request;
  try {
    const reply = await exchange(request);
    app.onContact(true);
    return reply;
  } catch (failure) {
    if (!caller.signal?.aborted) app.onContact(failure.kind === 'refused');
    if (failure.code === 'unauthenticated') app.onUnauthenticated(caller);
    throw failure;
  }
}
