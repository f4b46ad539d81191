/** With universal links, the phone opens the mail's web address in the app instead of the browser. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace('/auth/open?', '/auth/verify?');
}
