import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, ICON_SIZE } from '../theme/tokens';

import { PressableArea } from './PressableArea';

interface Props {
  icon: LucideIcon;
  /** The accessibility name. */
  label: string;
  iconSize?: number;
  onPress: () => void;
}

export function IconButton({ icon: Icon, label, iconSize = ICON_SIZE.row, onPress }: Props): ReactNode {
  const palette = usePalette();
  return (
    <PressableArea aria-label={label} onPress={onPress} style={styles.button}>
      <Icon color={palette.label} size={iconSize} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: CONTROL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
