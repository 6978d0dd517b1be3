import type { Config } from '../config';

/** React Native sends no Origin over HTTP, and the server's own origin on a WebSocket. */
export function isOriginAllowed(config: Config, origin: string | undefined): boolean {
  if (origin === undefined || config.STEADYKIN_ALLOWED_ORIGINS.includes(origin)) return true;
  return (
    URL.canParse(origin) && new URL(origin).origin === new URL(config.STEADYKIN_PUBLIC_URL).origin
  );
}
