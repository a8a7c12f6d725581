/** A failure that the operator can fix. Commands print its message as one line, without a stack trace. */
export class OperatorError extends Error {}

export function getErrorMessage(error: unknown): string {
  // Connecting to a host name with several addresses fails with an AggregateError, which has no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join(', ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Returns a SQLSTATE such as `42P01` or a system code such as `ECONNREFUSED`, or null if `error` has none. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : null;
}
