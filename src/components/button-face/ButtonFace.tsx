import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Button } from '../../features/buttons/Button';
import type { Size } from '../../features/buttons/gridLayout';
import { AppText } from '../text/AppText';

import { BadgeClearance } from './BadgeClearance';
import { ButtonContent } from './ButtonContent';
import { FACE_PADDING, LABEL_GAP } from './faceLayout';
import { hasLiveValue } from './hasLiveValue';
import { useButtonLabel } from './useButtonLabel';
import { useFaceLayout } from './useFaceLayout';

interface Props {
  button: Button;
  tileSize: Size;
}

/** Inserts a zero-width space, without which "Play/Pause" can wrap inside "Pause". */
function allowBreakAfterSlash(label: string): string {
  return label.replace(/\//g, '/\u200B');
}

/** A button's value or image and its label, fitted to `tileSize`. It draws no background and handles no touches. */
export function ButtonFace({ button, tileSize }: Props): ReactNode {
  const label = useButtonLabel(button);
  const isStacked = hasLiveValue(button.action) && button.image.kind !== 'default';
  const layout = useFaceLayout(label, tileSize, isStacked);

  return (
    <View style={styles.face}>
      <View style={[styles.content, { height: layout.contentHeight }]}>
        <BadgeClearance tileSize={tileSize} layout={layout}>
          <ButtonContent button={button} layout={layout} />
        </BadgeClearance>
      </View>
      {layout.labelLineCount > 0 && (
        <AppText
          variant="driving"
          allowFontScaling={false}
          numberOfLines={layout.labelLineCount}
          style={[
            styles.label,
            {
              fontSize: layout.labelFontSize,
              lineHeight: layout.labelLineHeight,
              marginHorizontal: layout.labelMargin,
            },
          ]}
        >
          {layout.labelLineCount > 1 ? allowBreakAfterSlash(label) : label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'center', gap: LABEL_GAP, paddingVertical: FACE_PADDING, pointerEvents: 'none' },
  content: { alignItems: 'center', justifyContent: 'center', marginHorizontal: FACE_PADDING },
  label: { textAlign: 'center' },
});
