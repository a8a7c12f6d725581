import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SlotPosition } from '../../../features/buttons/Button';
import { findButton } from '../../../features/buttons/buttonLayout';
import type { Frame } from '../../../features/buttons/gridLayout';
import { useServices } from '../../../services/ServicesContext';

import { AssignedTile } from './AssignedTile';
import { EmptyTile } from './EmptyTile';

interface Props {
  position: SlotPosition;
  frame: Frame;
}

export function DockSlot({ position, frame }: Props): ReactNode {
  const button = useStore(useServices().buttons.store, (state) => findButton(state.buttons, position));
  return (
    <View style={[styles.slot, frame]}>
      {button ? <AssignedTile button={button} tileSize={frame} /> : <EmptyTile position={position} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
});
