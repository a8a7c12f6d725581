import { memo, type ReactNode } from 'react';

import type { Frame } from '../../../features/buttons/gridLayout';
import { useTileFrames } from '../../../services/useTileFrames';

import { DockSlot } from './DockSlot';

interface Props {
  pageIndex: number;
  slotFrames: readonly Frame[];
}

export const DockPage = memo(function DockPage({ pageIndex, slotFrames }: Props): ReactNode {
  return useTileFrames(pageIndex, slotFrames).map(
    (frame, slotIndex) => frame && <DockSlot key={slotIndex} position={{ pageIndex, slotIndex }} frame={frame} />,
  );
});
