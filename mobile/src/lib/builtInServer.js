/** The server's address, where the app was built with one. */
export const builtInServerUrl = process.env.EXPO_PUBLIC_API_URL || null;
