/** Only a browser can ask before it closes the app. */
export function askBeforeClosing() {}
