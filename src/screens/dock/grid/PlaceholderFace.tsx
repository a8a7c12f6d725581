import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FACE_PADDING } from '../../../components/button-face/faceLayout';
import { useFaceLayout } from '../../../components/button-face/useFaceLayout';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import type { Size } from '../../../features/buttons/gridLayout';

/** In dp. */
const REASON_LINE_HEIGHT = 18;
const MIN_ICON_SIZE = 20;

interface Props {
  name: string;
  icon: LucideIcon;
  reason: string;
  tileSize: Size;
}

/** Names a button that cannot work at present, and gives the reason. */
export function PlaceholderFace({ name, icon: Icon, reason, tileSize }: Props): ReactNode {
  const palette = usePalette();
  const { imageSize, labelFontSize, labelLineHeight } = useFaceLayout(name, tileSize);
  const freeHeight = tileSize.height - 2 * FACE_PADDING - labelLineHeight - 2 * REASON_LINE_HEIGHT;

  return (
    <View style={styles.face}>
      {freeHeight >= MIN_ICON_SIZE && <Icon color={palette.secondaryText} size={Math.min(imageSize, freeHeight)} />}
      <AppText
        variant="driving"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: labelFontSize, lineHeight: labelLineHeight }}
      >
        {name}
      </AppText>
      <AppText color="accent" allowFontScaling={false} numberOfLines={2} style={styles.reason}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: FACE_PADDING, pointerEvents: 'none' },
  reason: { fontSize: 16, lineHeight: REASON_LINE_HEIGHT, textAlign: 'center' },
});
