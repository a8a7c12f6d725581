import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAPTION_MAX_FONT_SCALE, useCaptionFont } from '../../components/displays/useCaptionFont';
import { PlaceName } from '../../components/place/PlaceName';
import { CONTROL_SIZE, SPACING } from '../../components/theme/tokens';
import type { Size } from '../../features/buttons/gridLayout';
import type { CockpitParams } from '../../features/navigation/createNavigationService';

import { CockpitDisplay } from './CockpitDisplay';
import { CockpitStatus } from './CockpitStatus';

interface Props extends CockpitParams {
  size: Size;
}

/** The main display. The lines above and below it have fixed heights, so that it never moves when they change. */
export function CockpitCenter({ displayType, formatOverrides, size }: Props): ReactNode {
  const { fontSize, lineHeight } = useCaptionFont();
  const captionHeight = lineHeight * CAPTION_MAX_FONT_SCALE;
  const maxValueSize = { width: size.width - 2 * SPACING.sm, height: size.height - 2 * captionHeight - CONTROL_SIZE };

  return (
    <View style={[styles.center, size]}>
      <View style={styles.placeName}>
        <PlaceName maxFontSize={fontSize} textAlign="center" />
      </View>
      <CockpitDisplay
        testID="cockpit-center"
        type={displayType}
        formatOverrides={formatOverrides}
        maxValueSize={maxValueSize}
      />
      <View style={styles.status}>
        <CockpitStatus />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { justifyContent: 'center', pointerEvents: 'box-none' },
  placeName: {
    height: CONTROL_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  status: { height: CONTROL_SIZE, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
