import { useLingui } from '@lingui/react/macro';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, {
  BrightnessSlider,
  HueSlider,
  SaturationSlider,
  type ColorPickerRef,
} from 'reanimated-color-picker';

import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';

const SLIDER_THICKNESS = 48;

interface Props {
  /** The thumbs move to each new object. Do not pass back what `onChange` reports: it lags behind the finger. */
  target: { hexColor: string };
  onChange: (hexColor: string) => void;
}

function HsvSliders({ target, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const pickerRef = useRef<ColorPickerRef>(null);
  const channels = [
    { Slider: HueSlider, title: t`Hue` },
    { Slider: SaturationSlider, title: t`Saturation` },
    { Slider: BrightnessSlider, title: t`Brightness` },
  ];

  // The `value` prop alone would not move the thumbs back to an unchanged colour after a drag.
  useEffect(() => pickerRef.current?.setColor(target.hexColor), [target]);

  return (
    <ColorPicker
      ref={pickerRef}
      value={target.hexColor}
      boundedThumb
      sliderThickness={SLIDER_THICKNESS}
      thumbSize={SLIDER_THICKNESS}
      colorAnnouncementFormat="hex"
      onChangeJS={({ hex }) => onChange(hex.toUpperCase())}
      style={styles.picker}
    >
      {channels.map(({ Slider, title }) => (
        <View key={title} style={styles.channel}>
          <AppText
            aria-hidden
            variant="heading"
            color="secondaryText"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </AppText>
          <Slider accessibilityLabel={title} adaptSpectrum={Slider === BrightnessSlider} style={styles.slider} />
        </View>
      ))}
    </ColorPicker>
  );
}

/** Memoized, so that a drag does not render the sliders. The default export is for `lazy`. */
export default memo(HsvSliders);

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  channel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { width: 72 },
  slider: { flex: 1, borderRadius: SLIDER_THICKNESS / 2 },
});
