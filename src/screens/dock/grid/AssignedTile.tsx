import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { ButtonFace } from '../../../components/button-face/ButtonFace';
import { useButtonLabel } from '../../../components/button-face/useButtonLabel';
import { useFaceLayout } from '../../../components/button-face/useFaceLayout';
import { useToggleState } from '../../../components/button-face/useToggleState';
import { Surface, usePalette } from '../../../components/theme/PaletteProvider';
import type { Button } from '../../../features/buttons/Button';
import type { Frame } from '../../../features/buttons/gridLayout';
import { useServices } from '../../../services/ServicesContext';
import { useStackNavigation } from '../../useStackNavigation';

import { DRAG_DELAY_MS, DragHandle } from './drag/DragHandle';
import { getLabelAreaTop } from './getLabelAreaTop';
import { Tile } from './Tile';

/** Longer than `DRAG_DELAY_MS`, so that a starting drag cancels the long press. */
const EDITOR_DELAY_MS = DRAG_DELAY_MS + 100;

interface Props {
  button: Button;
  frame: Frame;
}

export function AssignedTile({ button, frame }: Props): ReactNode {
  const { t } = useLingui();
  const { buttonActions } = useServices();
  const navigation = useStackNavigation();
  const palette = usePalette('tile');
  const defaultLabel = useButtonLabel({ ...button, label: null });
  const isOn = useToggleState(button.action.type);
  const labelAreaTop = getLabelAreaTop(useFaceLayout(button.label ?? defaultLabel, frame), frame.height);

  function openEditor(): void {
    navigation.navigate('ButtonEditor', { button });
  }

  function handleLongPress({ y }: { y: number }): void {
    // A finger that slips on the label fails the drag but still completes the long press.
    if (y < labelAreaTop) {
      openEditor();
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'longpress') {
      openEditor();
    }
  }

  return (
    <DragHandle buttonId={button.id} frame={frame} handleHeight={frame.height - labelAreaTop}>
      <Tile
        // With a visible label, the accessibility name comes from the content and so includes a display's value.
        accessibilityLabel={button.label === '' ? defaultLabel : undefined}
        accessibilityState={{ selected: isOn }}
        accessibilityActions={[{ name: 'longpress', label: t`Edit button` }]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => void buttonActions.pressButton(button)}
        delayLongPress={EDITOR_DELAY_MS}
        onLongPress={handleLongPress}
        style={{ backgroundColor: palette.button }}
      >
        <Surface name="tile">
          <ButtonFace button={button} tileSize={frame} />
        </Surface>
      </Tile>
    </DragHandle>
  );
}
