import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { calculateBadgeLayout } from '../../../components/voice/badgeLayout';
import { useIsVoiceActive } from '../../../components/voice/useIsVoiceActive';
import type { SlotOverlayProps } from '../grid/DockSlot';

/** Of the badge's diameter. */
const FONT_SIZE_RATIO = 2 / 3;

/** The number that presses the slot's button, shown while voice control runs. */
export function NumberBadge({ position, tileSize }: SlotOverlayProps): ReactNode {
  const palette = usePalette('tile');
  const isVoiceActive = useIsVoiceActive();

  if (!isVoiceActive) {
    return null;
  }

  const { diameter, inset } = calculateBadgeLayout(tileSize);
  const frame = { top: inset, left: inset, width: diameter, height: diameter, borderRadius: diameter / 2 };
  // The outline has the tile's usual colour, so it shows only on a widget and on a toggle that is on.
  const colors = { backgroundColor: palette.badge, outlineColor: palette.button };

  return (
    <View testID="number-badge" style={[styles.badge, frame, colors]}>
      <AppText
        color="badgeText"
        allowFontScaling={false}
        style={[styles.number, { fontSize: diameter * FONT_SIZE_RATIO, lineHeight: diameter }]}
      >
        {position.slotIndex + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', outlineWidth: 2, outlineStyle: 'solid' },
  number: { fontWeight: '700', includeFontPadding: false, textAlign: 'center' },
});
