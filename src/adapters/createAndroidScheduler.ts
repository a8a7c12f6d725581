import { schedulerModule } from '../../modules/car-dock/src/SchedulerModule';
import type { Scheduler } from '../platform/Scheduler';

/** Create only one: all schedulers would share the native module's timeout ids. */
export function createAndroidScheduler(): Scheduler {
  let nextTimeoutId = 1;

  return {
    scheduleTimeout(callback, delayMs) {
      const timeoutId = nextTimeoutId++;
      const subscription = schedulerModule.addListener('onTimeout', (event) => {
        if (event.timeoutId === timeoutId) {
          subscription.remove();
          callback();
        }
      });
      schedulerModule.startTimeout(timeoutId, Math.ceil(delayMs));

      return () => {
        subscription.remove();
        schedulerModule.cancelTimeout(timeoutId);
      };
    },

    getElapsedMs: () => schedulerModule.getElapsedMs(),
  };
}
