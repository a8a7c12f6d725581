import type { ReactNode } from 'react';

import { ButtonFace } from '../../../components/button-face/ButtonFace';
import { useButtonLabel } from '../../../components/button-face/useButtonLabel';
import { usePalette } from '../../../components/theme/PaletteProvider';
import type { Button } from '../../../features/buttons/Button';
import type { Size } from '../../../features/buttons/gridLayout';
import { useServices } from '../../../services/ServicesContext';

import { Tile } from './Tile';

interface Props {
  button: Button;
  tileSize: Size;
}

export function AssignedTile({ button, tileSize }: Props): ReactNode {
  const { buttonActions } = useServices();
  const palette = usePalette();
  const defaultLabel = useButtonLabel({ ...button, label: null });

  return (
    <Tile
      // With a visible label, the accessibility name comes from the content and so includes a display's value.
      accessibilityLabel={button.label === '' ? defaultLabel : undefined}
      onPress={() => void buttonActions.pressButton(button)}
      style={{ backgroundColor: palette.button }}
    >
      <ButtonFace button={button} tileSize={tileSize} />
    </Tile>
  );
}
