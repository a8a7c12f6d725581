import { memo, type ReactNode } from 'react';

import type { Frame } from '../../../features/buttons/gridLayout';

import { DockSlot } from './DockSlot';

interface Props {
  pageIndex: number;
  slotFrames: readonly Frame[];
}

export const DockPage = memo(function DockPage({ pageIndex, slotFrames }: Props): ReactNode {
  return slotFrames.map((frame, slotIndex) => (
    <DockSlot key={slotIndex} position={{ pageIndex, slotIndex }} frame={frame} />
  ));
});
