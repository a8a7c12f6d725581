import { memo, type ReactNode } from 'react';

import type { Frame } from '../../../features/buttons/gridLayout';

import { DockSlot, type SlotOverlayComponent } from './DockSlot';

interface Props {
  pageIndex: number;
  slotFrames: readonly Frame[];
  slotOverlay?: SlotOverlayComponent;
}

export const DockPage = memo(function DockPage({ pageIndex, slotFrames, slotOverlay }: Props): ReactNode {
  return slotFrames.map((frame, slotIndex) => (
    <DockSlot key={slotIndex} position={{ pageIndex, slotIndex }} frame={frame} overlay={slotOverlay} />
  ));
});
