import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DisplayCaption } from '../../components/displays/DisplayCaption';
import { FittedValue } from '../../components/text/FittedValue';
import { Surface, usePalette } from '../../components/theme/PaletteProvider';
import { CORNER_RADIUS, SPACING } from '../../components/theme/tokens';
import type { Size } from '../../features/buttons/gridLayout';
import type { TripTotals } from '../../features/trip/TripTotals';
import { useServices } from '../../services/ServicesContext';

const VALUE_HEIGHT_RATIO = 0.5;

interface Props {
  caption: string;
  formatValue: (totals: TripTotals) => string;
  size: Size;
}

export function TripTile({ caption, formatValue, size }: Props): ReactNode {
  const palette = usePalette('tile');
  const text = useStore(useServices().trip.store, ({ totals }) => formatValue(totals));
  const maxValueSize = { width: size.width - 2 * SPACING.lg, height: size.height * VALUE_HEIGHT_RATIO };

  return (
    <View accessible style={[styles.tile, size, { backgroundColor: palette.button }]}>
      <Surface name="tile">
        <FittedValue text={text} sizingText="000 km/h" maxSize={maxValueSize} />
        <DisplayCaption text={caption} />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'center', borderRadius: CORNER_RADIUS.tile },
});
