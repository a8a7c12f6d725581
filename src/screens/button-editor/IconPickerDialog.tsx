import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUILT_IN_ICONS } from '../../components/button-face/builtInIcons';
import { PressableArea } from '../../components/controls/PressableArea';
import { Dialog } from '../../components/dialogs/Dialog';
import { useDialogCellWidth } from '../../components/dialogs/useDialogCellWidth';
import { usePalette } from '../../components/theme/PaletteProvider';
import { CORNER_RADIUS, ICON_SIZE, SPACING } from '../../components/theme/tokens';
import { ICON_NAMES, type IconName } from '../../features/buttons/IconName';

interface Props {
  selectedIconName: IconName | null;
  onSelect: (iconName: IconName) => void;
  onDismiss: () => void;
}

export function IconPickerDialog({ selectedIconName, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const cellWidth = useDialogCellWidth();

  return (
    <Dialog title={t`Built-in icon`} onDismiss={onDismiss}>
      <View role="radiogroup" style={styles.grid}>
        {ICON_NAMES.map((iconName) => {
          const { Icon, title } = BUILT_IN_ICONS[iconName];
          const isSelected = iconName === selectedIconName;
          return (
            <PressableArea
              key={iconName}
              role="radio"
              aria-label={t(title)}
              aria-checked={isSelected}
              onPress={() => onSelect(iconName)}
              style={[styles.cell, { width: cellWidth }, isSelected && { backgroundColor: palette.accent }]}
            >
              <Icon color={isSelected ? palette.accentText : palette.label} size={ICON_SIZE.large} />
            </PressableArea>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.lg },
  cell: { alignItems: 'center', paddingVertical: SPACING.md, borderRadius: CORNER_RADIUS.control },
});
