import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDockModeActive } from '../../../components/state/useIsDockModeActive';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { ICON_SIZE, SPACING } from '../../../components/theme/tokens';

export function DockModeIndicator(): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const isActive = useIsDockModeActive();

  return (
    isActive && (
      <View
        accessible
        role="img"
        aria-label={t`Dock mode is on`}
        style={[styles.badge, { backgroundColor: palette.badge }]}
      >
        <CarFront color={palette.badgeText} size={ICON_SIZE.row} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: { marginHorizontal: SPACING.xs, padding: SPACING.xs, borderRadius: SPACING.sm },
});
