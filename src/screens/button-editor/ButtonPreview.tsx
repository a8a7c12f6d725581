import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonFace } from '../../components/button-face/ButtonFace';
import { useGridSize } from '../../components/layout/useGridSize';
import { Surface, usePalette } from '../../components/theme/PaletteProvider';
import { CORNER_RADIUS } from '../../components/theme/tokens';
import type { Button } from '../../features/buttons/Button';
import { calculateSlotFrames } from '../../features/buttons/gridLayout';
import { useSetting } from '../../services/useSetting';

/** In dp. It leaves room for the label field above the keyboard. */
const MAX_PREVIEW_SIZE = { width: 240, height: 150 };

/** The button's tile as the Dock lays it out, scaled down to `MAX_PREVIEW_SIZE`. */
export function ButtonPreview({ button }: { button: Button }): ReactNode {
  const { t } = useLingui();
  const palette = usePalette('tile');
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  const slotFrames = calculateSlotFrames(buttonsPerPage, useGridSize());
  const { width, height } = slotFrames[button.slotIndex] ?? MAX_PREVIEW_SIZE;
  const scale = Math.min(1, MAX_PREVIEW_SIZE.width / width, MAX_PREVIEW_SIZE.height / height);

  return (
    <View
      role="group"
      aria-label={t`Preview`}
      collapsable={false}
      style={[styles.preview, { width: width * scale, height: height * scale }]}
    >
      <View style={[styles.tile, { width, height, backgroundColor: palette.button, transform: [{ scale }] }]}>
        <Surface name="tile">
          <ButtonFace button={button} tileSize={{ width, height }} />
        </Surface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  tile: { borderRadius: CORNER_RADIUS.tile },
});
