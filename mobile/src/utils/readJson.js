/** The stored value, or null when there is none or its text has been damaged. */
export function readJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
