/** Tests the code that Node and SQLite set on their errors, such as ENOENT. */
export function hasErrorCode(error: unknown, pattern: RegExp): boolean {
  return error instanceof Error && 'code' in error && pattern.test(String(error.code));
}
