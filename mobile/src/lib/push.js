import { PushLine } from './PushLine';
import { runInOneTab } from './runInOneTab';

/** A replay can repeat the last few messages. */
const IDS_KEPT = 200;

/**
 * The push interface, `{ register(userId), unregister(), onMessage(handler) }`, over the server's
 * event stream. It is made for one sign-in, from:
 * - `caller`, `readClientId()` and `memory`, a shelf that keeps the registration between starts.
 * - `onChance(retry)`, which calls `retry` when a connection is worth trying and returns its stop.
 * - `onConnected()` and `onChanged({ propertyId, revision })`, by which the app catches up.
 */
export function createPush({ onChance, onConnected, onChanged, ...device }) {
  const line = new PushLine(device);
  const handlers = new Set();
  let heardIds = [];
  let registered = null;

  function deliver(message) {
    if (heardIds.includes(message.id)) return;
    heardIds = [...heardIds.slice(-IDS_KEPT), message.id];
    for (const handler of handlers) handler(message);
  }

  const listeners = { connected: onConnected, changed: onChanged, message: deliver };

  return {
    /** Returns at once, and keeps trying for as long as the server is out of reach. */
    register(userId) {
      registered ??= [
        runInOneTab({
          name: `lanetend.push.${userId}`,
          run: (turn) => line.keepOpen(turn),
          onEvent: ({ name, data }) => listeners[name]?.(data),
        }),
        onChance(() => line.retryNow()),
      ];
    },

    /** Nothing is delivered from this call on, with or without a connection. */
    unregister() {
      registered?.forEach((stop) => stop());
      registered = null;
      return line.giveUp();
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
