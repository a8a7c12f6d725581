import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/ServicesContext';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, SPACING } from '../theme/tokens';

/** In dp. */
const MAX_ACTIONS_WIDTH = 400;

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Covers the whole window. It is a modal so that it also covers a dialog that the screen behind it has open. */
export function GateScreen({ icon: Icon, title, message, confirmLabel, onConfirm }: Props): ReactNode {
  const { t } = useLingui();
  const { navigation } = useServices();
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeAreaPadding = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

  function showDock(): void {
    navigation.requestRoute({ name: 'Dock' });
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={showDock}>
      <View style={[styles.screen, safeAreaPadding, { backgroundColor: palette.background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Icon color={palette.label} size={CONTROL_SIZE} />
          <AppText role="heading" variant="driving" style={styles.text}>
            {title}
          </AppText>
          <AppText color="secondaryText" style={styles.text}>
            {message}
          </AppText>
          <View style={styles.actions}>
            <TextButton variant="outlined" label={t`Cancel`} onPress={showDock} style={styles.action} />
            <TextButton label={confirmLabel} onPress={onConfirm} style={styles.action} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  text: { textAlign: 'center' },
  actions: {
    width: '100%',
    maxWidth: MAX_ACTIONS_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.md,
  },
  action: { flexGrow: 1 },
});
