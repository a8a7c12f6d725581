import { useLingui } from '@lingui/react/macro';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { PendingDial } from '../../features/voice/createDialCountdown';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../text/AppText';
import { FittedValue } from '../text/FittedValue';
import { usePalette } from '../theme/PaletteProvider';
import { CORNER_RADIUS, ICON_SIZE, SPACING } from '../theme/tokens';

import { calculateCountdownFont } from './calculateCountdownFont';

/** As a fraction of the window's height. */
const DIGIT_HEIGHT_RATIO = 0.25;

/** Everything must fit a landscape phone without scrolling. */
const MAX_FONT_SCALE = 1.2;

const MAX_TITLE_LINE_COUNT = { portrait: 4, landscape: 2 };

function CountdownModal({ name, remainingSec }: PendingDial): ReactNode {
  const { t } = useLingui();
  const { cancelCountdown } = useServices().dialCountdown;
  const palette = usePalette();
  const { width, height, fontScale } = useWindowDimensions();
  const title = t`Calling ${name}`;
  const lineWidthSp = (width - 2 * SPACING.xl) / Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={cancelCountdown}>
      <Pressable
        role="button"
        // Touching is enough, since a finger slips in a moving car. A screen reader sends only `onPress`.
        onPressIn={cancelCountdown}
        onPress={cancelCountdown}
        style={[styles.screen, { backgroundColor: palette.background }]}
      >
        <AppText
          variant="driving"
          numberOfLines={width > height ? MAX_TITLE_LINE_COUNT.landscape : MAX_TITLE_LINE_COUNT.portrait}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.title, calculateCountdownFont(title, lineWidthSp)]}
        >
          {title}
        </AppText>
        <FittedValue text={String(remainingSec)} maxSize={{ width, height: height * DIGIT_HEIGHT_RATIO }} />
        <View style={[styles.cancelHint, { backgroundColor: palette.button }]}>
          <PhoneOff color={palette.errorText} size={ICON_SIZE.bar} style={styles.cancelIcon} />
          <AppText variant="driving" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cancelText}>
            {t`Tap or say “cancel”`}
          </AppText>
        </View>
      </Pressable>
    </Modal>
  );
}

/** Covers the screen while a spoken direct dial is pending, so that a tap anywhere cancels it. */
export function DialCountdownOverlay(): ReactNode {
  const pendingDial = useStore(useServices().dialCountdown.store, (state) => state.pendingDial);
  return pendingDial && <CountdownModal {...pendingDial} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  title: { textAlign: 'center' },
  cancelHint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: CORNER_RADIUS.tile,
  },
  cancelIcon: { flexShrink: 0 },
  cancelText: { flexShrink: 1 },
});
