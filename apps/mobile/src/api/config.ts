/** The server's origin, without a trailing slash. Expo inlines the variable at build time. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';

export const REQUEST_TIMEOUT_MS = 30_000;
