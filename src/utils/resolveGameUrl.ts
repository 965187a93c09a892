/** A game's `url` or `coverUrl` is an https URL, or a path on the API's origin. */
export function resolveGameUrl(apiUrl: string, url: string): string {
  return url.startsWith('/') ? apiUrl + url : url;
}
