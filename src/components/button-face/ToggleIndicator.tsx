import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActionType } from '../../features/buttons/ButtonAction';
import { usePalette } from '../theme/PaletteProvider';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';

import { useToggleState } from './useToggleState';

/** In dp. */
const MARK_SIZE = 22;

/** Marks a mute or speaker button as on or off. It overlays the face, so it works with any image. */
export function ToggleIndicator({ actionType }: { actionType: ActionType }): ReactNode {
  const { accent, accentText, outline } = usePalette();
  const isOn = useToggleState(actionType);

  if (isOn === undefined) {
    return null;
  }
  if (!isOn) {
    return <View style={[styles.mark, { borderColor: outline }]} />;
  }
  return (
    <>
      <View testID="toggle-on-outline" style={[StyleSheet.absoluteFill, styles.outline, { borderColor: accent }]} />
      <View style={[styles.mark, { borderColor: accent, backgroundColor: accent }]}>
        <Check color={accentText} size={14} strokeWidth={3} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 4, borderRadius: CORNER_RADIUS.tile },
  mark: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
