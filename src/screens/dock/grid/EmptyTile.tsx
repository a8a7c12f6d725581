import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../../components/theme/PaletteProvider';
import { CORNER_RADIUS } from '../../../components/theme/tokens';
import type { SlotPosition } from '../../../features/buttons/Button';
import { useStackNavigation } from '../../useStackNavigation';

import { Tile } from './Tile';

export function EmptyTile({ position }: { position: SlotPosition }): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const palette = usePalette();
  const buttonNumber = position.slotIndex + 1;

  function openAssignSheet(): void {
    navigation.navigate('Assign', position);
  }

  return (
    <Tile accessibilityLabel={t`Empty button ${buttonNumber}`} onPress={openAssignSheet} onLongPress={openAssignSheet}>
      <View style={[styles.outline, { borderColor: palette.outline }]}>
        <Plus color={palette.outline} size={40} strokeWidth={1.6} />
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
});
