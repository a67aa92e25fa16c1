/** Set when the phone app is built. The default reaches a local server from a simulator. */
export const SERVER_URL = String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(
  /\/$/,
  '',
);
