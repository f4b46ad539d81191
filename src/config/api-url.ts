/** Returns url without trailing slashes. Throws unless it uses https. */
export function parseApiUrl(url: string | undefined): string {
  if (!url || !/^https:\/\/[^/\s]+/.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL; received ${url}`);
  }
  return url.replace(/\/+$/, '');
}
