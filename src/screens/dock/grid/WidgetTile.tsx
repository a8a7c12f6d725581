import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Frame } from '../../../features/buttons/gridLayout';
import type { WidgetButton } from '../../../features/widgets/WidgetButton';
import { getBindingStatus, getWidgetStatus } from '../../../features/widgets/widgetStatus';
import { useServices } from '../../../services/ServicesContext';
import { useProStatus } from '../../../services/useProStatus';

import { AssignedTile } from './AssignedTile';
import { LiveWidgetTile } from './LiveWidgetTile';
import { WidgetPlaceholderFace } from './WidgetPlaceholderFace';

interface Props {
  button: WidgetButton;
  frame: Frame;
}

/** The widget itself or, if it cannot be shown, an ordinary button that gives the reason. */
export function WidgetTile({ button, frame }: Props): ReactNode {
  const { lockScreen, widgets } = useServices();
  const bindingStatus = useStore(widgets.store, (state) => getBindingStatus(button.action, state));
  const isLocked = useStore(lockScreen.store, (state) => state.isLocked);
  const status = getWidgetStatus(bindingStatus, useProStatus(), isLocked);

  if (status === 'ready' || status === 'loading') {
    return (
      <LiveWidgetTile button={button} frame={frame} widgetId={status === 'ready' ? button.action.widgetId : null} />
    );
  }
  return (
    <AssignedTile
      button={button}
      frame={frame}
      face={<WidgetPlaceholderFace button={button} status={status} tileSize={frame} />}
    />
  );
}
