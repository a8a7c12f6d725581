import { getErrorCode } from './getErrorCode';

/** Rethrows any other error. Components unmount after their activity is destroyed, when its window is already gone. */
export function ignoreMissingActivity(error: unknown): void {
  if (getErrorCode(error) !== 'ERR_MISSING_ACTIVITY') {
    throw error;
  }
}
