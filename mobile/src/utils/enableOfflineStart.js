/** On a phone the app is installed, and starts with no connection as it is. */
export default function enableOfflineStart() {}
