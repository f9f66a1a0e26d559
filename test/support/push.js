import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';

import { createParser } from 'eventsource-parser';

export const registerDevice = (person, pushClientId = randomUUID()) =>
  person.post('/devices', { pushClientId });

/**
 * Opens the stream of `device`, or of a new one, and collects what it hears. `until(test)` waits for
 * `test` to return something, and fails if the stream ends first.
 */
export async function listenAs(person, { device, lastEventId } = {}) {
  device ??= await registerDevice(person);
  const request = http.get(`${person.url}/api/devices/${device.id}/stream`, {
    agent: false,
    headers: {
      Authorization: `Bearer ${person.token}`,
      'Accept-Encoding': 'gzip',
      ...(lastEventId && { 'Last-Event-ID': lastEventId }),
    },
  });
  const [response] = await once(request, 'response');
  const activity = new EventEmitter();

  const stream = {
    device,
    response,
    messages: [],
    changes: [],
    eventIds: [],
    heartbeats: 0,
    ended: new Promise((resolve) => response.once('close', resolve)),
    close: () => request.destroy(),
    async until(test) {
      while (!test(stream)) {
        if (response.closed) throw new Error('The stream ended.');
        await Promise.race([once(activity, 'heard'), stream.ended]);
      }
      return test(stream);
    },
    messageAbout: ({ id }) =>
      stream.until(({ messages }) =>
        messages.find((each) => (each.orderId ?? each.contractId) === id),
      ),
  };

  const parser = createParser({
    onComment: () => (stream.heartbeats += 1),
    onEvent({ id, event, data }) {
      if (id) stream.eventIds.push(id);
      ({ message: stream.messages, changed: stream.changes })[event].push(JSON.parse(data));
    },
  });
  response.setEncoding('utf8').on('data', (text) => {
    parser.feed(text);
    activity.emit('heard');
  });
  return stream;
}
