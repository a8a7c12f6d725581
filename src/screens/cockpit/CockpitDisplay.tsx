import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useButtonLabel } from '../../components/button-face/useButtonLabel';
import { DisplayCaption } from '../../components/displays/DisplayCaption';
import { DisplayValue } from '../../components/displays/DisplayValue';
import type { Size } from '../../features/buttons/gridLayout';
import type { DisplayType } from '../../features/displays/DisplayType';
import type { DisplayFormats } from '../../features/settings/Settings';

interface Props {
  type: DisplayType;
  formatOverrides?: Partial<DisplayFormats>;
  maxValueSize: Size;
  /** Reserves this height for the value, so that the captions of adjacent displays align. */
  minValueHeight?: number;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** A live value above its caption, which a screen reader announces together. */
export function CockpitDisplay({
  type,
  formatOverrides = {},
  maxValueSize,
  minValueHeight,
  style,
  testID,
}: Props): ReactNode {
  const caption = useButtonLabel({ action: { type }, label: null, formatOverrides });
  return (
    <View accessible testID={testID} style={[styles.display, style]}>
      <View style={[styles.display, { minHeight: minValueHeight }]}>
        <DisplayValue type={type} formatOverrides={formatOverrides} maxSize={maxValueSize} />
      </View>
      <DisplayCaption text={caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { justifyContent: 'center', pointerEvents: 'none' },
});
