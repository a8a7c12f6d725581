import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { Size } from '../../features/buttons/gridLayout';
import { useIsVoiceActive } from '../state/useIsVoiceActive';
import { ValueClearanceContext } from '../text/ValueClearanceContext';
import { calculateBadgeClearance } from '../voice/badgeLayout';

import { LABEL_GAP, type FaceLayout } from './faceLayout';

interface Props extends PropsWithChildren {
  tileSize: Size;
  layout: FaceLayout;
}

/** While number badges are shown, shrinks a value in `children` just enough that its tile's badge does not cover it. */
export function BadgeClearance({ tileSize, layout, children }: Props): ReactNode {
  const hasBadge = useIsVoiceActive();
  const valueCenterY = (tileSize.height - LABEL_GAP - layout.labelLineCount * layout.labelLineHeight) / 2;
  const clearance = useMemo(
    () => (hasBadge ? calculateBadgeClearance(tileSize, valueCenterY) : null),
    [hasBadge, tileSize, valueCenterY],
  );

  return <ValueClearanceContext value={clearance}>{children}</ValueClearanceContext>;
}
