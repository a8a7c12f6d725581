import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../features/buttons/gridLayout';
import { FittedValue } from '../text/FittedValue';
import { usePalette } from '../theme/PaletteProvider';

const ICON_WIDTH_RATIO = 0.24;
const ICON_HEIGHT_RATIO = 0.6;

interface Props {
  text: string;
  sizingText: string;
  maxSize: Size;
}

/** A speed above the alert's limit. The icon distinguishes it in any colour scheme. */
export function SpeedWarning({ text, sizingText, maxSize }: Props): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const iconSize = Math.min(maxSize.width * ICON_WIDTH_RATIO, maxSize.height * ICON_HEIGHT_RATIO);
  const maxValueSize = { ...maxSize, width: maxSize.width - iconSize };

  return (
    <View style={styles.row}>
      <View collapsable={false} role="img" aria-label={t`Too fast`}>
        <TriangleAlert color={palette.errorText} size={iconSize} strokeWidth={2.5} />
      </View>
      <View style={styles.value}>
        <FittedValue text={text} sizingText={sizingText} maxSize={maxValueSize} color="errorText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  value: { flexShrink: 1 },
});
