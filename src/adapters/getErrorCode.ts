/** Returns the `code` of an error from a native module, such as `ERR_MISSING_ACTIVITY`, or null if it has none. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Object && 'code' in error && typeof error.code === 'string' ? error.code : null;
}
