const DEV_SERVER_PORT = 8080;

/** Returns EXPO_PUBLIC_API_URL, or else the dev server's origin on the machine `hostname`. */
export function getDevApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}
