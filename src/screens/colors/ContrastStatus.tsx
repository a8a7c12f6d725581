import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { ICON_SIZE, SPACING } from '../../components/theme/tokens';
import type { ColorElement, ThemeColors } from '../../features/theme/ThemeColors';

import { useContrastWarning } from './useContrastWarning';

/** Its height fits the warning, so that the sliders below it do not move when one appears. */
export function ContrastStatus({ colors, element }: { colors: ThemeColors; element: ColorElement }): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const warning = useContrastWarning(colors, element);
  const Icon = warning ? TriangleAlert : CircleCheck;
  const color = warning && !warning.isAdjusted ? 'errorText' : 'secondaryText';
  const explanation = warning?.isAdjusted ? t`The text there is adjusted.` : t`Text is easy to read from 4.5:1.`;

  return (
    <View style={styles.status}>
      <Icon color={palette[color]} size={ICON_SIZE.row} />
      <AppText aria-live="polite" variant="caption" color={color} style={styles.text}>
        {warning ? `${warning.text}. ${explanation}` : t`Good contrast`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
