import { useLingui } from '@lingui/react/macro';
import Menu from 'lucide-react-native/icons/menu';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { PressableArea } from '../../../components/controls/PressableArea';
import { ModalCard } from '../../../components/dialogs/ModalCard';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { CONTROL_SIZE, ICON_SIZE, SPACING } from '../../../components/theme/tokens';

import { useMenuItems } from './useMenuItems';

function MenuPopup({ onClose }: { onClose: () => void }): ReactNode {
  const palette = usePalette('setup');
  const items = useMenuItems();

  return (
    <ModalCard position="topRight" onDismiss={onClose}>
      <ScrollView role="menu" persistentScrollbar style={styles.menu}>
        {items.map(({ icon: Icon, label, onSelect }) => (
          <PressableArea
            key={label}
            role="menuitem"
            onPress={() => {
              onClose();
              onSelect();
            }}
            style={styles.item}
          >
            <Icon color={palette.label} size={ICON_SIZE.row} />
            <AppText variant="title" style={styles.label}>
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
  item: {
    minHeight: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  label: { flexShrink: 1 },
});
