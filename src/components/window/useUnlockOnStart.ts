import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

/** With `unlockOnStart`, dismisses a lock that has no PIN and, in dock mode only, shows the app over one that has. */
export function useUnlockOnStart(): void {
  const { dockMode, errors, lifecycle, lockScreen, platform } = useServices();
  const [isEnabled] = useSetting('unlockOnStart');
  const isShownWhenLocked = useStore(dockMode.store, (state) => isEnabled && state.isActive);
  const shouldDismissLock = useStore(lifecycle.store, (state) => isEnabled && state.isForeground);

  useEffect(() => {
    void errors.runGuarded(() => platform.keyguard.setShowWhenLocked(isShownWhenLocked));
  }, [errors, isShownWhenLocked, platform]);

  useEffect(() => {
    if (shouldDismissLock) {
      void lockScreen.unlockWithoutPrompt();
    }
  }, [lockScreen, shouldDismissLock]);
}
