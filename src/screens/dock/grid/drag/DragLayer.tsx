import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { ButtonFace } from '../../../../components/button-face/ButtonFace';
import { Surface, usePalette } from '../../../../components/theme/PaletteProvider';
import { CORNER_RADIUS } from '../../../../components/theme/tokens';
import type { Button } from '../../../../features/buttons/Button';
import { useTileFrames } from '../../../../services/useTileFrames';

import { useDragContext } from './DragContext';
import { findDropSlotIndex } from './dragGeometry';

/** Smaller than its slot, so that the drop target stays visible around it. */
const DRAGGED_TILE_SCALE = 0.85;

function DropTarget(): ReactNode {
  const { pointer, dropFrames } = useDragContext();
  const { accent, pressedOverlay } = usePalette();
  const slotIndex = useDerivedValue(() => findDropSlotIndex(pointer.get(), dropFrames.get()));
  const frameStyle = useAnimatedStyle(() => {
    const index = slotIndex.get();
    return index === null ? { opacity: 0 } : { opacity: 1, ...dropFrames.get()[index] };
  });

  return (
    <Animated.View
      testID="drop-target"
      style={[styles.dropTarget, { borderColor: accent, backgroundColor: pressedOverlay }, frameStyle]}
    />
  );
}

function DraggedTile({ button }: { button: Button }): ReactNode {
  const { pointer, slotFrames } = useDragContext();
  const palette = usePalette('tile');
  const frame = useTileFrames(button.pageIndex, slotFrames)[button.slotIndex];
  const translationStyle = useAnimatedStyle(() => {
    const { translationX, translationY } = pointer.get();
    return { transform: [{ translateX: translationX }, { translateY: translationY }, { scale: DRAGGED_TILE_SCALE }] };
  });

  return (
    frame && (
      <Animated.View
        style={[
          styles.tile,
          frame,
          { backgroundColor: palette.button, borderColor: palette.outline },
          translationStyle,
        ]}
      >
        <Surface name="tile">
          <ButtonFace button={button} tileSize={frame} />
        </Surface>
      </Animated.View>
    )
  );
}

/** Draws the dragged button and its drop target above the pages. Both follow the finger without a render. */
export function DragLayer({ button }: { button: Button }): ReactNode {
  return (
    <View aria-hidden style={styles.layer}>
      <DropTarget />
      <DraggedTile button={button} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dropTarget: { position: 'absolute', borderWidth: 4, borderRadius: CORNER_RADIUS.tile },
  tile: { position: 'absolute', borderWidth: 1, borderRadius: CORNER_RADIUS.tile, opacity: 0.92 },
});
