import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '../../features/buttons/gridLayout';

/** The window's size without system bars and cutouts. Unlike `onLayout`, it is known in the first render. */
export function useSafeAreaSize(): Size {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return { width: frame.width - insets.left - insets.right, height: frame.height - insets.top - insets.bottom };
}
