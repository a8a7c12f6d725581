import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

export function useOrientationLock(): void {
  const { errors, platform } = useServices();
  const [orientation] = useSetting('orientation');

  useEffect(() => {
    void errors.runGuarded(() => platform.appWindow.setOrientation(orientation));
  }, [errors, orientation, platform]);
}
