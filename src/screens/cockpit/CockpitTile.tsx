import type { ReactNode } from 'react';

import { Surface, usePalette } from '../../components/theme/PaletteProvider';
import { CORNER_RADIUS, SPACING } from '../../components/theme/tokens';
import type { Size } from '../../features/buttons/gridLayout';
import type { DisplayType } from '../../features/displays/DisplayType';

import { CockpitDisplay } from './CockpitDisplay';

/** The share of the tile's height for its value. It keeps every tile's value smaller than the main one. */
const VALUE_HEIGHT_RATIO = 0.34;

interface Props {
  type: DisplayType;
  size: Size;
}

export function CockpitTile({ type, size }: Props): ReactNode {
  const palette = usePalette('tile');
  const valueHeight = size.height * VALUE_HEIGHT_RATIO;
  return (
    <Surface name="tile">
      <CockpitDisplay
        testID="cockpit-tile"
        type={type}
        maxValueSize={{ width: size.width - 2 * SPACING.md, height: valueHeight }}
        minValueHeight={valueHeight}
        style={[size, { backgroundColor: palette.button, borderRadius: CORNER_RADIUS.tile }]}
      />
    </Surface>
  );
}
