import type { ReactNode } from 'react';

import { ThemedSystemBars } from './ThemedSystemBars';
import { useKeepAwake } from './useKeepAwake';
import { useOrientationLock } from './useOrientationLock';
import { useWindowBrightness } from './useWindowBrightness';

/** Applies the state that belongs to the activity's window. A recreated activity mounts it again. */
export function WindowEffects(): ReactNode {
  useKeepAwake();
  useOrientationLock();
  useWindowBrightness();
  return <ThemedSystemBars />;
}
