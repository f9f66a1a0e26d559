let reading = { skew: 0, serverTime: 0, utcOffsetMinutes: -new Date().getTimezoneOffset() };

/** Compares the phone's clock with the server's, as a reply has just given it. */
export function readServerClock({ serverTime, utcOffsetMinutes }) {
  const time = Date.parse(serverTime);
  return { skew: time - Date.now(), serverTime: time, utcOffsetMinutes };
}

const listeners = new Set();

export function setSiteClock(latest) {
  reading = latest;
  listeners.forEach((listener) => listener());
}

/** Calls `listener` whenever the clock is set. Returns the way to stop. */
export function onSiteClockSet(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The time at the site. A phone whose clock has been reset stays at the last contact. */
export const siteNow = () => Math.max(Date.now() + reading.skew, reading.serverTime);

export const siteOffsetMinutes = () => reading.utcOffsetMinutes;
