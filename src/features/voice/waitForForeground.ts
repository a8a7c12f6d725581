import type { LifecycleService } from '../lifecycle/createLifecycleService';

/** Resolves at once if the activity is resumed, and otherwise when it next is. */
export async function waitForForeground({ store }: LifecycleService): Promise<void> {
  if (store.getState().isForeground) {
    return;
  }
  await new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(({ isForeground }) => {
      if (isForeground) {
        unsubscribe();
        resolve();
      }
    });
  });
}
