import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Button, SlotPosition } from '../../../features/buttons/Button';
import { findButton, isSamePosition } from '../../../features/buttons/buttonLayout';
import type { Frame, Size } from '../../../features/buttons/gridLayout';
import { isWidgetButton } from '../../../features/widgets/WidgetButton';
import { useServices } from '../../../services/ServicesContext';

import { AppShortcutTile } from './AppShortcutTile';
import { AssignedTile } from './AssignedTile';
import { useDragContext } from './drag/DragContext';
import { EmptyTile } from './EmptyTile';
import { WidgetTile } from './WidgetTile';

export interface SlotOverlayProps {
  position: SlotPosition;
  tileSize: Size;
  /** Undefined for an empty slot. */
  button: Button | undefined;
}

/** Drawn over each slot, where it receives no touches. It subscribes to its own state, so no tile renders with it. */
export type SlotOverlayComponent = ComponentType<SlotOverlayProps>;

interface Props {
  position: SlotPosition;
  frame: Frame;
  overlay?: SlotOverlayComponent;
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

export function DockSlot({ position, frame, overlay: Overlay }: Props): ReactNode {
  const button = useStore(useServices().buttons.store, (state) => findButton(state.buttons, position));
  const isDragged = useStore(
    useDragContext().controller.store,
    ({ draggedButton }) => draggedButton !== null && isSamePosition(draggedButton, position),
  );

  return (
    // Not collapsable: a change of opacity would otherwise reparent the tile's native view, which cancels its gesture.
    <View collapsable={false} style={[styles.slot, frame, isDragged && styles.dragged]}>
      {button ? <ButtonTile button={button} frame={frame} /> : <EmptyTile position={position} tileSize={frame} />}
      {Overlay && (
        <View style={styles.overlay}>
          <Overlay position={position} tileSize={frame} button={button} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  dragged: { opacity: 0.3 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
