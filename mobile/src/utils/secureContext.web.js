/** False on plain HTTP, where a browser allows neither the camera nor an offline start. */
export const isSecure = window.isSecureContext;
