import { getErrorCode } from './getErrorCode';

/** Rethrows any other error. Components unmount after their activity is destroyed, so their cleanup has no window. */
export function ignoreMissingActivity(error: unknown): void {
  if (getErrorCode(error) !== 'ERR_MISSING_ACTIVITY') {
    throw error;
  }
}
