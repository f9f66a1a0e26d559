// The push interface with no server behind it. Jest always uses it; a build does when
// LANETEND_PUSH_MODULE names this file. A test that drives such a build finds `localPush` as a global.

const handlersOf = new WeakMap();

export const localPush = {
  /** `{ userId, pushClientId, active }`, oldest first. */
  registrations: [],

  /** Delivers a message to the user's active devices, and says how many there were. */
  emit(userId, message) {
    const reached = this.registrations.filter((each) => each.active && each.userId === userId);
    for (const registration of reached) {
      for (const handler of handlersOf.get(registration)) handler(message);
    }
    return reached.length;
  },
};

globalThis.localPush = localPush;

export function createPush({ readClientId }) {
  const handlers = new Set();
  let current = null;

  return {
    async register(userId) {
      if (current?.active) return;
      const registration = { userId, active: true };
      current = registration;
      handlersOf.set(registration, handlers);
      localPush.registrations.push(registration);
      registration.pushClientId = await readClientId();
    },

    async unregister() {
      if (current) current.active = false;
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
