import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Button, SlotPosition } from '../../../features/buttons/Button';
import { findButton, isSamePosition } from '../../../features/buttons/buttonLayout';
import type { Frame } from '../../../features/buttons/gridLayout';
import { isWidgetButton } from '../../../features/widgets/WidgetButton';
import { useServices } from '../../../services/ServicesContext';

import { AppShortcutTile } from './AppShortcutTile';
import { AssignedTile } from './AssignedTile';
import { useDragContext } from './drag/DragContext';
import { EmptyTile } from './EmptyTile';
import { NumberBadge } from './NumberBadge';
import { WidgetTile } from './WidgetTile';

interface Props {
  position: SlotPosition;
  frame: Frame;
}

function ButtonTile({ button, frame }: { button: Button; frame: Frame }): ReactNode {
  if (isWidgetButton(button)) {
    return <WidgetTile button={button} frame={frame} />;
  }
  if (button.action.type === 'appShortcut') {
    return <AppShortcutTile button={button} shortcut={button.action} frame={frame} />;
  }
  return <AssignedTile button={button} frame={frame} />;
}

export function DockSlot({ position, frame }: Props): ReactNode {
  const button = useStore(useServices().buttons.store, (state) => findButton(state.buttons, position));
  const isDragged = useStore(
    useDragContext().controller.store,
    ({ draggedButton }) => draggedButton !== null && isSamePosition(draggedButton, position),
  );

  return (
    // Not collapsable: a change of opacity would otherwise reparent the tile's native view, which cancels its gesture.
    <View collapsable={false} style={[styles.slot, frame, isDragged && styles.dragged]}>
      {button ? <ButtonTile button={button} frame={frame} /> : <EmptyTile position={position} tileSize={frame} />}
      <NumberBadge slotIndex={position.slotIndex} tileSize={frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  dragged: { opacity: 0.3 },
});
