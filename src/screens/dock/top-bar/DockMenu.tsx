import { useLingui } from '@lingui/react/macro';
import Menu from 'lucide-react-native/icons/menu';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { PressableArea } from '../../../components/controls/PressableArea';
import { ModalCard } from '../../../components/dialogs/ModalCard';
import { TOP_BAR_MAX_FONT_SCALE } from '../../../components/layout/TopBarFrame';
import { useSafeAreaSize } from '../../../components/layout/useSafeAreaSize';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { CONTROL_SIZE, ICON_SIZE, SPACING } from '../../../components/theme/tokens';

import { useMenuItems } from './useMenuItems';

/** In dp: the width of the smallest phone in landscape. */
const MIN_TWO_COLUMN_WIDTH = 520;

/** In dp. */
const MAX_MENU_WIDTH = 600;

/** It has two columns in landscape, so that it scrolls only in a split-screen window. */
function MenuPopup({ onClose }: { onClose: () => void }): ReactNode {
  const palette = usePalette('setup');
  const items = useMenuItems();
  const { width } = useSafeAreaSize();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const twoColumnSize = { width: Math.min(MAX_MENU_WIDTH, width - SPACING.xl) };

  return (
    <ModalCard position="topRight" onDismiss={onClose}>
      <ScrollView
        role="menu"
        persistentScrollbar
        style={styles.menu}
        contentContainerStyle={hasTwoColumns && [styles.twoColumnContent, twoColumnSize]}
      >
        {items.map(({ icon: Icon, label, onSelect }) => (
          <PressableArea
            key={label}
            role="menuitem"
            onPress={() => {
              onClose();
              onSelect();
            }}
            style={[styles.item, hasTwoColumns && styles.twoColumnItem]}
          >
            <Icon color={palette.label} size={ICON_SIZE.row} />
            <AppText variant="title" maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE} style={styles.label}>
              {label}
            </AppText>
          </PressableArea>
        ))}
      </ScrollView>
    </ModalCard>
  );
}

export function DockMenu(): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Menu} iconSize={ICON_SIZE.bar} label={t`Menu`} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuPopup onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 0, minWidth: 240, marginVertical: SPACING.xs },
  twoColumnContent: { flexDirection: 'row', flexWrap: 'wrap' },
  item: {
    minHeight: CONTROL_SIZE + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  twoColumnItem: { width: '50%' },
  label: { flexShrink: 1 },
});
