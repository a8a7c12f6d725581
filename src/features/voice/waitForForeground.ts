import type { LifecycleService } from '../lifecycle/createLifecycleService';

/** Resolves at once if the activity is resumed, and otherwise on the next resume. */
export async function waitForForeground(lifecycle: LifecycleService): Promise<void> {
  if (lifecycle.isForeground()) {
    return;
  }
  await new Promise<void>((resolve) => {
    const unsubscribe = lifecycle.store.subscribe(({ isForeground }) => {
      if (isForeground) {
        unsubscribe();
        resolve();
      }
    });
  });
}
