import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { CONTROL_SIZE, CORNER_RADIUS } from '../../components/theme/tokens';

import { ColorSwatch } from './ColorSwatch';

const SUGGESTIONS = [
  { name: msg`Black`, hexColor: '#000000' },
  { name: msg`Charcoal`, hexColor: '#262B33' },
  { name: msg`Navy`, hexColor: '#12294D' },
  { name: msg`Sand`, hexColor: '#F1E8D8' },
  { name: msg`White`, hexColor: '#FFFFFF' },
  { name: msg`Red`, hexColor: '#FF453A' },
  { name: msg`Amber`, hexColor: '#FFB347' },
  { name: msg`Green`, hexColor: '#3DDC84' },
  { name: msg`Light blue`, hexColor: '#64C8FF' },
  { name: msg`Blue`, hexColor: '#0B4FC2' },
];

export function ColorSuggestions({ onSelect }: { onSelect: (hexColor: string) => void }): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.grid}>
      {SUGGESTIONS.map(({ name, hexColor }) => (
        <PressableArea key={hexColor} aria-label={t(name)} onPress={() => onSelect(hexColor)} style={styles.cell}>
          <ColorSwatch hexColor={hexColor} />
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '20%',
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.control,
  },
});
