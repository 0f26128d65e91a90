/** Orders by UTF-16 code unit. Unlike `localeCompare`, the result is the same on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
