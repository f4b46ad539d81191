/** Android cannot read back an AsyncStorage value of about 2 MB, and holds 6 MB in all. */
export const MAX_VALUE_BYTES = 900_000;

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
