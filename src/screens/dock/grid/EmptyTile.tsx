import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { CORNER_RADIUS, ICON_SIZE, SPACING } from '../../../components/theme/tokens';
import type { SlotPosition } from '../../../features/buttons/Button';
import type { Size } from '../../../features/buttons/gridLayout';
import { useServices } from '../../../services/ServicesContext';
import { useStackNavigation } from '../../useStackNavigation';

import { getSetupHint } from './getSetupHint';
import { Tile } from './Tile';

export function EmptyTile({ position, tileSize }: { position: SlotPosition; tileSize: Size }): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const palette = usePalette();
  const hint = useStore(useServices().buttons.store, ({ buttons }) => getSetupHint(buttons, position, tileSize));
  const buttonNumber = position.slotIndex + 1;

  function openAssignSheet(): void {
    navigation.navigate('Assign', position);
  }

  return (
    <Tile accessibilityLabel={t`Empty button ${buttonNumber}`} onPress={openAssignSheet} onLongPress={openAssignSheet}>
      <View style={[styles.outline, { borderColor: palette.outline }]}>
        <Plus color={hint ? palette.accent : palette.outline} size={ICON_SIZE.large} />
        {hint && (
          <AppText variant="emphasis" color="secondaryText" allowFontScaling={false} style={styles.hint}>
            {t(hint)}
          </AppText>
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS.tile,
    pointerEvents: 'none',
  },
  hint: { maxWidth: 148, paddingHorizontal: SPACING.xs, textAlign: 'center' },
});
