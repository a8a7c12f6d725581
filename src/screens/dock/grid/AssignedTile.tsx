import type { ReactNode } from 'react';

import { ButtonFace } from '../../../components/button-face/ButtonFace';
import { useButtonLabel } from '../../../components/button-face/useButtonLabel';
import { useFaceLayout } from '../../../components/button-face/useFaceLayout';
import { useToggleState } from '../../../components/button-face/useToggleState';
import { Surface, usePalette } from '../../../components/theme/PaletteProvider';
import type { Button } from '../../../features/buttons/Button';
import type { Frame } from '../../../features/buttons/gridLayout';
import { useServices } from '../../../services/ServicesContext';

import { DragHandle } from './drag/DragHandle';
import { getLabelAreaTop } from './getLabelAreaTop';
import { Tile } from './Tile';
import { EDITOR_DELAY_MS, useOpenEditor } from './useOpenEditor';

interface Props {
  button: Button;
  frame: Frame;
  /** Replaces the button's image and label. */
  face?: ReactNode;
}

export function AssignedTile({ button, frame, face }: Props): ReactNode {
  const { buttonActions } = useServices();
  const { openEditor, accessibilityProps } = useOpenEditor(button);
  const defaultLabel = useButtonLabel({ ...button, label: null });
  const isOn = useToggleState(button.action.type);
  const surfaceName = isOn ? 'activeTile' : 'tile';
  const palette = usePalette(surfaceName);
  const labelAreaTop = getLabelAreaTop(useFaceLayout(button.label ?? defaultLabel, frame), frame.height);

  function handleLongPress({ y }: { y: number }): void {
    // A finger that slips on the label fails the drag but still completes the long press.
    if (y < labelAreaTop) {
      openEditor();
    }
  }

  return (
    <DragHandle buttonId={button.id} frame={frame} handleHeight={frame.height - labelAreaTop}>
      <Tile
        // With a visible label, the accessibility name comes from the content and so includes a display's value.
        accessibilityLabel={button.label === '' ? defaultLabel : undefined}
        accessibilityState={{ selected: isOn }}
        {...accessibilityProps}
        onPress={() => void buttonActions.pressButton(button)}
        delayLongPress={EDITOR_DELAY_MS}
        onLongPress={handleLongPress}
        underlayColor={palette.accent}
        style={{ backgroundColor: palette.button }}
      >
        <Surface name={surfaceName}>{face ?? <ButtonFace button={button} tileSize={frame} />}</Surface>
      </Tile>
    </DragHandle>
  );
}
