import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsHomeApp } from '../../../components/state/useIsHomeApp';
import type { Button } from '../../../features/buttons/Button';
import type { Frame } from '../../../features/buttons/gridLayout';
import { formatShortcutKey } from '../../../features/shortcuts/createShortcutIcons';
import type { ShortcutKey } from '../../../platform/ShortcutHost';
import { useServices } from '../../../services/ServicesContext';

import { AssignedTile } from './AssignedTile';
import { PlaceholderFace } from './PlaceholderFace';

interface Props {
  button: Button;
  shortcut: ShortcutKey & { name: string };
  frame: Frame;
}

/** An ordinary button, unless its shortcut cannot start until a press has obtained the home role. */
export function AppShortcutTile({ button, shortcut, frame }: Props): ReactNode {
  const { t } = useLingui();
  const { pinRecord } = useServices();
  const isHomeApp = useIsHomeApp();
  const isPinned = useStore(pinRecord.store, (pinIds) => pinIds.includes(formatShortcutKey(shortcut)));
  if (isHomeApp || isPinned) {
    return <AssignedTile button={button} frame={frame} />;
  }

  const name = button.label || shortcut.name;
  const face = <PlaceholderFace name={name} icon={RefreshCw} reason={t`Tap to set up`} tileSize={frame} />;
  return <AssignedTile button={button} frame={frame} face={face} />;
}
