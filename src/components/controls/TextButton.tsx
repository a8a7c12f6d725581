import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, DISABLED_OPACITY, SPACING } from '../theme/tokens';

import { PressableArea } from './PressableArea';

interface Props {
  label: string;
  /** A screen or dialog has at most one `filled` button: its main action. */
  variant?: 'filled' | 'outlined' | 'plain';
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ label, variant = 'filled', isDisabled = false, onPress, style }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.container,
        variant === 'filled' && { backgroundColor: palette.accent },
        variant === 'outlined' && { borderWidth: 1, borderColor: palette.outline },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <PressableArea
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, variant === 'plain' && styles.plainButton]}
      >
        <AppText variant="emphasis" color={variant === 'filled' ? 'accentText' : 'accent'} style={styles.label}>
          {label}
        </AppText>
      </PressableArea>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: CORNER_RADIUS.tile, overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  button: { minHeight: CONTROL_SIZE, paddingHorizontal: SPACING.xl, justifyContent: 'center' },
  plainButton: { paddingHorizontal: SPACING.lg },
  label: { textAlign: 'center' },
});
