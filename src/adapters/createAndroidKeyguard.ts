import { keyguardModule } from '../../modules/car-dock/src/KeyguardModule';
import type { Keyguard } from '../platform/Keyguard';

export function createAndroidKeyguard(): Keyguard {
  return {
    getStatus() {
      if (!keyguardModule.isKeyguardLocked()) {
        return 'unlocked';
      }
      return keyguardModule.isDeviceLocked() ? 'secured' : 'dismissible';
    },

    isScreenOn: () => keyguardModule.isScreenOn(),

    subscribeToChanges(listener) {
      const subscription = keyguardModule.addListener('onKeyguardChange', () => listener());
      return () => subscription.remove();
    },

    requestDismissal: () => keyguardModule.requestDismissKeyguard(),

    setShowWhenLocked: (isEnabled) => keyguardModule.setShowWhenLocked(isEnabled),
  };
}
