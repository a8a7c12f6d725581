import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Music from 'lucide-react-native/icons/music';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { CORNER_RADIUS, ICON_SIZE, SPACING } from '../../components/theme/tokens';

/** A miniature Dock with a player widget and a weather widget, in the user's colours. */
export function ProIllustration(): ReactNode {
  const { accent, accentText, button, label, pressedOverlay } = usePalette();
  const tileStyle = [styles.tile, { backgroundColor: button }];

  return (
    <View aria-hidden style={[styles.dock, { backgroundColor: accent }]}>
      <View style={tileStyle}>
        <View style={[styles.albumCover, { backgroundColor: accent }]}>
          <Music color={accentText} size={ICON_SIZE.row} />
        </View>
        <View style={[styles.progressTrack, { backgroundColor: pressedOverlay }]}>
          <View style={[styles.progress, { backgroundColor: accent }]} />
        </View>
        <Pause color={label} fill={label} size={ICON_SIZE.row} />
        <SkipForward color={label} fill={label} size={ICON_SIZE.row} />
      </View>
      <View style={styles.row}>
        <View style={[tileStyle, styles.weather]}>
          <CloudSun color={label} size={ICON_SIZE.bar} strokeWidth={1.6} />
          <AppText color="accent" allowFontScaling={false} style={styles.temperature}>
            21°
          </AppText>
        </View>
        <View style={tileStyle}>
          <Navigation color={label} size={ICON_SIZE.bar} strokeWidth={1.6} />
        </View>
        <View style={tileStyle}>
          <Phone color={label} size={ICON_SIZE.bar} strokeWidth={1.6} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: CORNER_RADIUS.dialog },
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    height: 64,
    minWidth: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS.control,
  },
  albumCover: { padding: SPACING.sm, borderRadius: SPACING.sm },
  progressTrack: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden' },
  progress: { flex: 1, width: '60%' },
  weather: { flex: 1 },
  temperature: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
});
