import { PERIODS } from '@lanetend/rules';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { addressOf, callApi, isList } from './http';
import { RequestFailure } from './RequestFailure';
import { watchForSilence } from './silenceWatch';

const DEAD_AFTER = 2.5 * PERIODS.heartbeat;

export const postDevice = ({ caller, pushClientId }) =>
  callApi({
    caller,
    method: 'post',
    path: '/devices',
    body: { pushClientId },
    expect: (device) => device.pushClientId === pushClientId,
  });

export const deleteDevice = ({ caller, id }) =>
  callApi({ caller, method: 'delete', path: `/devices/${id}` });

export const fetchMessages = ({ caller, cursor, limit }) =>
  callApi({ caller, path: '/messages', query: { cursor, limit }, expect: isList });

export const postMessagesRead = ({ caller, upToId }) =>
  callApi({ caller, method: 'post', path: '/messages/read', body: { upToId } });

/**
 * Calls `onEvent({ name, data })` with `connected` and then with each event, until the server ends
 * the stream. It rejects if the line breaks or falls silent, or `signal` aborts.
 */
export async function readStream({ caller, id, lastMessageId, signal, onEvent }) {
  const { uri, headers } = addressOf(caller, `/devices/${id}/stream`);
  const watch = watchForSilence(signal, DEAD_AFTER);
  try {
    // Axios cannot hand over a reply piece by piece on a phone.
    const response = await fetch(uri, {
      headers: { ...headers, Accept: 'text/event-stream', 'Last-Event-ID': lastMessageId },
      signal: watch.options.signal,
    });
    if (!response.headers.get('Content-Type')?.startsWith('text/event-stream')) {
      throw new RequestFailure('foreign', { status: response.status });
    }
    onEvent({ name: 'connected' });

    const parser = createParser({
      onEvent: ({ event, data }) => onEvent({ name: event, data: JSON.parse(data) }),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
      watch.options.onDownloadProgress();
      parser.feed(decoder.decode(piece.value, { stream: true }));
    }
  } finally {
    watch.end();
  }
}
