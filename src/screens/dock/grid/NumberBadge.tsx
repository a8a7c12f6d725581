import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsVoiceActive } from '../../../components/state/useIsVoiceActive';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { calculateBadgeLayout } from '../../../components/voice/badgeLayout';
import type { Size } from '../../../features/buttons/gridLayout';

/** Of the badge's diameter. */
const FONT_SIZE_RATIO = 2 / 3;

interface Props {
  slotIndex: number;
  tileSize: Size;
}

/** The number that presses the slot's button, shown while voice control runs. */
export function NumberBadge({ slotIndex, tileSize }: Props): ReactNode {
  const palette = usePalette('tile');
  const isVoiceActive = useIsVoiceActive();

  if (!isVoiceActive) {
    return null;
  }

  const { diameter, inset } = calculateBadgeLayout(tileSize);
  const frame = { top: inset, left: inset, width: diameter, height: diameter, borderRadius: diameter / 2 };
  // The outline separates the badge from a widget and from a toggle that is on.
  const colors = { backgroundColor: palette.badge, outlineColor: palette.button };

  return (
    <View testID="number-badge" style={[styles.badge, frame, colors]}>
      <AppText
        color="badgeText"
        allowFontScaling={false}
        style={[styles.number, { fontSize: diameter * FONT_SIZE_RATIO, lineHeight: diameter }]}
      >
        {slotIndex + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', outlineWidth: 2, outlineStyle: 'solid', pointerEvents: 'none' },
  number: { fontWeight: '700', includeFontPadding: false, textAlign: 'center' },
});
