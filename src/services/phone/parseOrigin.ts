const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#]+/;
const DEFAULT_HTTPS_PORT_PATTERN = /^(https:.+):443$/;

/**
 * Returns the origin of an http(s) `url` as a web view reports it, or null for any other scheme.
 * React Native's `URL.origin` differs: it keeps the letter case, port 443, and a query that
 * directly follows the host.
 */
export function parseOrigin(url: string): string | null {
  const origin = ORIGIN_PATTERN.exec(url.toLowerCase())?.[0];
  return origin?.replace(DEFAULT_HTTPS_PORT_PATTERN, '$1') ?? null;
}
