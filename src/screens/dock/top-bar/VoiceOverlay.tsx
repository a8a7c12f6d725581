import { useLingui } from '@lingui/react/macro';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/controls/PressableArea';
import { TOP_BAR_MAX_FONT_SCALE, TopBarFrame } from '../../../components/layout/TopBarFrame';
import { useSafeAreaSize } from '../../../components/layout/useSafeAreaSize';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, ICON_SIZE, SPACING } from '../../../components/theme/tokens';
import { ListeningIndicator } from '../../../components/voice/ListeningIndicator';
import { VoiceStatusText } from '../../../components/voice/VoiceStatusText';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../services/useSetting';

import { PageDots } from './PageDots';
import { PageNumber } from './PageNumber';

/** In dp. A narrower bar omits the stop button's label, to leave room for the phrase. */
const MIN_WIDE_BAR_WIDTH = 480;

/** In a narrow bar, more dots than this would truncate "Not understood". */
const MAX_COMPACT_DOT_COUNT = 3;

/** Replaces the top bar while voice control runs, so that it covers no button. */
export function VoiceOverlay(): ReactNode {
  const { t } = useLingui();
  const { voice } = useServices();
  const palette = usePalette();
  const [pageCount] = useSetting('pageCount');
  const isCompact = useSafeAreaSize().width < MIN_WIDE_BAR_WIDTH;
  const stopButtonColor = palette.button === palette.topBar ? palette.background : palette.button;

  return (
    <TopBarFrame>
      <View style={[styles.bar, !isCompact && styles.wideBar]}>
        <ListeningIndicator />
        <View style={styles.status}>
          <VoiceStatusText isCompact={isCompact} />
        </View>
        {isCompact && pageCount > MAX_COMPACT_DOT_COUNT ? <PageNumber /> : <PageDots />}
        <PressableArea
          aria-label={t`Stop listening`}
          onPress={voice.stopListening}
          style={[styles.stopButton, { backgroundColor: stopButtonColor, borderColor: palette.topBar }]}
        >
          <Square color={palette.label} fill={palette.label} size={ICON_SIZE.row} />
          {!isCompact && (
            <AppText variant="title" maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}>
              {t`Stop`}
            </AppText>
          )}
        </PressableArea>
      </View>
    </TopBarFrame>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  wideBar: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  status: { flex: 1 },
  stopButton: {
    height: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    // The border has the bar's colour: it insets the shape but not the touch target.
    borderWidth: SPACING.xs,
    borderRadius: CORNER_RADIUS.tile + SPACING.xs,
  },
});
