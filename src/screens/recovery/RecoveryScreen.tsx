import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { SPACING } from '../../components/theme/tokens';
import { useServices } from '../../services/ServicesContext';

/** Shown after a start-up or render error. It needs no stored state, and always offers a way to another home app. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  const palette = usePalette();

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <TriangleAlert color={palette.accent} size={48} />
        <AppText role="heading" variant="title">{t`Car Dock ran into a problem`}</AppText>
        <AppText color="secondaryText">{t`Your setup has not been changed. If trying again doesn’t help, switch to another home app.`}</AppText>
        <TextButton label={t`Try again`} onPress={onRetry} />
        <TextButton
          variant="outlined"
          label={t`Choose home app`}
          onPress={() => void permissions.openSettings('homeRole')}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
