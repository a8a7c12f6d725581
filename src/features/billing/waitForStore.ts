import type { Scheduler } from '../../platform/Scheduler';
import { waitWithTimeout } from '../clock/waitWithTimeout';

const STORE_TIMEOUT_MS = 10_000;

/** Settles like `request`, or resolves to null after `STORE_TIMEOUT_MS`. The request itself continues. */
export function waitForStore<Result>(request: Promise<Result>, scheduler: Scheduler): Promise<Result | null> {
  return waitWithTimeout(request, STORE_TIMEOUT_MS, scheduler);
}
