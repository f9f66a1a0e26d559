import { MINUTE, PERIODS, SECOND } from '@lanetend/rules';
import { fetch } from 'expo/fetch';
import { ReadableStream } from 'node:stream/web';

import { http } from './http';
import { createPush } from './push';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const reply = (status, type, body) => ({
  status,
  headers: new Map([['Content-Type', type]]),
  body,
});
const bytesOf = (text) => Uint8Array.from(Buffer.from(text));
const eventOf = (message) => bytesOf(`event: message\ndata: ${JSON.stringify(message)}\n\n`);
const lastRequest = () => [fetch.mock.lastCall[0], fetch.mock.lastCall[1].headers['Last-Event-ID']];

let line;
let heard;
let push;
let retryNow;

async function openStream(_uri, { signal }) {
  const body = new ReadableStream({
    start(controller) {
      line = controller;
      signal.addEventListener('abort', () => controller.error(new Error('aborted')));
    },
  });
  return reply(200, 'text/event-stream; charset=utf-8', body);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  fetch.mockReset().mockImplementation(openStream);
  let devices = 0;
  http.request = jest.fn(async ({ data }) => ({
    status: 201,
    headers: {},
    data: { ...data, id: `device${(devices += 1)}`, lastMessageId: 'latest' },
  }));

  const stored = new Map();
  push = createPush({
    caller: { serverUrl: '', token: 'token' },
    readClientId: async () => 'phone',
    memory: {
      get: async (name) => stored.get(name),
      set: async (name, value) => stored.set(name, value),
      remove: async (name) => stored.delete(name),
    },
    onChance(retry) {
      retryNow = retry;
      return () => {};
    },
  });
  heard = [];
  push.onMessage((message) => heard.push(message));
  push.register('user');
  await pass(0);
});

afterEach(async () => {
  await push.unregister();
  jest.useRealTimers();
});

test('a message is delivered whole and once, however its bytes are split or replayed', async () => {
  const message = { id: 'a', title: '漏水𠮷' };
  for (const byte of eventOf(message)) line.enqueue(Uint8Array.of(byte));
  line.enqueue(eventOf(message));
  await pass(0);
  expect(heard).toEqual([message]);
});

test('heartbeats keep a line, and a silent one is replaced from the last message heard', async () => {
  line.enqueue(eventOf({ id: 'a' }));
  for (let beat = 0; beat < 10; beat += 1) {
    await pass(PERIODS.heartbeat);
    line.enqueue(bytesOf(':\n\n'));
  }
  expect(fetch).toHaveBeenCalledTimes(1);

  await pass(MINUTE);
  expect(fetch).toHaveBeenCalledTimes(2);
  expect(lastRequest()).toEqual(['/api/devices/device1/stream', 'a']);
});

test.each([
  ['no answer', () => Promise.reject(new Error('offline'))],
  ['a Wi-Fi login page', async () => reply(200, 'text/html')],
])('with %s it tries less and less often, but at once when there is a chance', async (_, fail) => {
  fetch.mockImplementation(fail);
  line.close();
  await pass(10 * MINUTE);
  const tries = fetch.mock.calls.length;
  expect(tries).toBeGreaterThan(20);
  expect(tries).toBeLessThan(50);

  retryNow();
  await pass(0);
  expect(fetch).toHaveBeenCalledTimes(tries + 1);
});

test('a registration that the server has lost is made again, and keeps its place', async () => {
  line.enqueue(eventOf({ id: 'a' }));
  fetch.mockResolvedValueOnce(reply(404, 'application/json'));
  line.close();
  await pass(2 * SECOND);
  expect(lastRequest()).toEqual(['/api/devices/device2/stream', 'a']);
});

test('field failure 9: unregistering offline stops delivery at once, and for good', async () => {
  http.request.mockRejectedValue(new Error('offline'));
  line.enqueue(eventOf({ id: 'already on its way' }));
  await push.unregister();
  await pass(10 * MINUTE);
  expect(heard).toEqual([]);
  expect(fetch).toHaveBeenCalledTimes(1);
});
