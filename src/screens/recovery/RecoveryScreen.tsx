import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { SPACING } from '../../components/theme/tokens';
import type { DatabaseProblem } from '../../platform/SqlDriver';
import { useServices } from '../../services/ServicesContext';

interface Explanation {
  title: MessageDescriptor;
  advice: MessageDescriptor;
}

const DEFAULT_EXPLANATION: Explanation = {
  title: msg`Car Dock ran into a problem`,
  advice: msg`Your setup has not been changed. If trying again doesn’t help, switch to another home app.`,
};

const EXPLANATIONS: Record<DatabaseProblem, Explanation> = {
  // Reached only if the new database that replaces a corrupt one is corrupt too.
  corrupt: DEFAULT_EXPLANATION,
  diskFull: {
    title: msg`The phone’s storage is full`,
    advice: msg`Car Dock needs a little space to start. Free up storage space and try again.`,
  },
  newerVersion: {
    title: msg`Update Car Dock`,
    advice: msg`Your setup was saved by a newer version and has not been changed. Install the latest version to use it again.`,
  },
};

interface Props {
  databaseProblem?: DatabaseProblem | null;
  onRetry: () => void;
}

/** Shown after a start-up or render error. It needs no stored state, and always links to Android's home app setting. */
export function RecoveryScreen({ databaseProblem, onRetry }: Props): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  const palette = usePalette();
  const { title, advice } = databaseProblem ? EXPLANATIONS[databaseProblem] : DEFAULT_EXPLANATION;

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <TriangleAlert color={palette.accent} size={48} />
        <AppText role="heading" variant="title">
          {t(title)}
        </AppText>
        <AppText color="secondaryText">{t(advice)}</AppText>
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
