import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../controls/PressableArea';
import { usePalette } from '../theme/PaletteProvider';
import { DISABLED_OPACITY } from '../theme/tokens';

import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  value: boolean;
  /** Give the reason in `description`. */
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

/** Only draws the state. The whole row is the control, so it is one large touch target and one accessibility node. */
function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }): ReactNode {
  const { accent, accentText, outline } = usePalette();
  const trackColors = isOn ? { backgroundColor: accent, borderColor: accent } : { borderColor: outline };
  return (
    <View style={[styles.track, trackColors, isDisabled && styles.disabled]}>
      <View style={[isOn ? styles.onThumb : styles.offThumb, { backgroundColor: isOn ? accentText : outline }]} />
    </View>
  );
}

export function SwitchRow({ value, isDisabled = false, onChange, ...rowProps }: Props): ReactNode {
  return (
    <PressableArea role="switch" aria-checked={value} disabled={isDisabled} onPress={() => onChange(!value)}>
      <RowContent {...rowProps}>
        <SwitchIndicator isOn={value} isDisabled={isDisabled} />
      </RowContent>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  onThumb: { width: 24, height: 24, borderRadius: 12, marginLeft: 22 },
  offThumb: { width: 16, height: 16, borderRadius: 8, marginLeft: 6 },
});
