/** An installed app may always use the camera and start offline. */
export const isSecure = true;
