import { useMemo } from 'react';

import { useServices } from '../../services/ServicesContext';

export function useHasMagnetometer(): boolean {
  const { errors, platform } = useServices();
  return useMemo(() => errors.runWithFallback(platform.magnetometer.isAvailable, false), [errors, platform]);
}
