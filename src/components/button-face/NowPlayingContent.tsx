import { useLingui } from '@lingui/react/macro';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Pause from 'lucide-react-native/icons/pause';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Size } from '../../features/buttons/gridLayout';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../text/AppText';
import { ValueClearanceContext } from '../text/ValueClearanceContext';
import { usePalette } from '../theme/PaletteProvider';
import { SPACING } from '../theme/tokens';

import { calculateNowPlayingLayout } from './nowPlayingLayout';

interface Props {
  maxSize: Size;
  /** Shown while no player reports a title. */
  fallback: ReactNode;
}

function PlayStateIcon({ size }: { size: number }): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const isPlaying = useStore(useServices().media.store, (state) => state.session?.isPlaying);
  return (
    // Not collapsable: Android would otherwise drop this view, and its label with it.
    <View collapsable={false} aria-label={isPlaying ? t`Playing` : t`Paused`}>
      {isPlaying ? <AudioLines color={palette.accent} size={size} /> : <Pause color={palette.label} size={size} />}
    </View>
  );
}

/** The active player's title, play state and, where it fits, artist. Long text ends in an ellipsis and never scrolls. */
export function NowPlayingContent({ maxSize, fallback }: Props): ReactNode {
  const { media } = useServices();
  const title = useStore(media.store, (state) => state.session?.title);
  const artist = useStore(media.store, (state) => state.session?.artist);
  const clearance = use(ValueClearanceContext);
  if (!title) {
    return fallback;
  }

  const { lineCount, ...font } = calculateNowPlayingLayout(maxSize);
  const width =
    clearance && clearance.height < maxSize.height ? Math.min(maxSize.width, clearance.width) : maxSize.width;
  const titleText = (
    <AppText
      color="accent"
      allowFontScaling={false}
      numberOfLines={Math.max(1, lineCount - 1)}
      style={[styles.title, font]}
    >
      {title}
    </AppText>
  );
  const artistText = (
    <AppText allowFontScaling={false} numberOfLines={1} style={[styles.artist, font]}>
      {artist}
    </AppText>
  );

  return (
    <View style={{ width }}>
      {lineCount > 1 && titleText}
      <View style={styles.lastLine}>
        <PlayStateIcon size={font.fontSize} />
        {lineCount > 1 ? artistText : titleText}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
  artist: { flexShrink: 1 },
  lastLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
