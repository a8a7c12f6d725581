import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, ICON_SIZE, SPACING } from '../../components/theme/tokens';
import type { SlotMove } from '../../features/buttons/buttonArrangement';
import { getButtonLabel } from '../../i18n/getButtonLabel';
import { useSetting } from '../../services/useSetting';

import type { Slot } from './useSlotList';

interface Props extends Slot {
  index: number;
  rowCount: number;
  onMove: (move: SlotMove) => void;
}

export const SlotRow = memo(function SlotRow(props: Props): ReactNode {
  const { button, pageIndex, slotIndex, index, rowCount, onMove } = props;
  const { t, i18n } = useLingui();
  const palette = usePalette();
  const [speedUnit] = useSetting('speedUnit');
  const startDrag = useReorderableDrag();
  const pageNumber = pageIndex + 1;
  const buttonNumber = slotIndex + 1;
  // A button with an empty label is listed under its default label.
  const name = button ? getButtonLabel({ ...button, label: button.label || null }, speedUnit, i18n) : t`Empty`;

  function moveRow(offset: number): void {
    onMove({ fromIndex: index, toIndex: index + offset });
  }

  return (
    <View style={[styles.row, { backgroundColor: palette.button }]}>
      {/* Screen readers use the arrows instead. */}
      <Pressable aria-hidden tabIndex={-1} onPressIn={startDrag} style={styles.control}>
        <GripVertical color={palette.secondaryText} size={ICON_SIZE.row} />
      </Pressable>
      <View accessible style={styles.texts}>
        <AppText color={button ? 'label' : 'secondaryText'} numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t`Page ${pageNumber}, button ${buttonNumber}`}
        </AppText>
      </View>
      <View style={styles.control}>
        {button && index > 0 && <IconButton icon={ChevronUp} label={t`Move ${name} up`} onPress={() => moveRow(-1)} />}
      </View>
      <View style={styles.control}>
        {button && index < rowCount - 1 && (
          <IconButton icon={ChevronDown} label={t`Move ${name} down`} onPress={() => moveRow(1)} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs, borderRadius: CORNER_RADIUS.control },
  control: { width: CONTROL_SIZE, height: CONTROL_SIZE, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, paddingVertical: SPACING.sm },
});
