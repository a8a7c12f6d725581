import type { Unsubscribe } from '../../platform/Unsubscribe';

import { runStoreEffect, type Subscribable } from './runStoreEffect';

/** `runStoreEffect` for a condition: calls `startEffect` when it becomes true, and the cleanup when it becomes false. */
export function runWhile(
  stores: readonly Subscribable[],
  shouldRun: () => boolean,
  startEffect: () => (() => void) | undefined,
): Unsubscribe {
  return runStoreEffect(stores, shouldRun, (isTrue) => (isTrue ? startEffect() : undefined));
}
