import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Surface, usePalette } from '../theme/PaletteProvider';
import { CORNER_RADIUS, MAX_POPUP_WIDTH, SPACING } from '../theme/tokens';

interface Props extends PropsWithChildren {
  position: 'center' | 'topRight';
  /** Called on Back and on a tap outside the card. */
  onDismiss: () => void;
}

/** A card over the dimmed screen, clear of the system bars and the keyboard. It is open for as long as it is mounted. */
export function ModalCard({ position, onDismiss, children }: Props): ReactNode {
  const { t } = useLingui();
  const palette = usePalette('setup');
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeAreaMargins = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  // The border separates a black card from the dimmed screen.
  const cardColors = { backgroundColor: palette.button, borderColor: palette.outline };

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: palette.scrim }]}>
        <Pressable role="button" aria-label={t`Dismiss`} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={[styles.safeArea, styles[position], safeAreaMargins]}>
          <View style={[styles.card, position === 'center' && styles.wideCard, cardColors]}>
            <Surface name="setup">{children}</Surface>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  safeArea: { flex: 1, padding: SPACING.sm, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  topRight: { alignItems: 'flex-end' },
  card: {
    flexShrink: 1,
    maxWidth: '100%',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER_RADIUS.dialog,
    overflow: 'hidden',
  },
  wideCard: { width: MAX_POPUP_WIDTH },
});
