import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsPhoneLocked } from '../../../components/state/useIsPhoneLocked';
import type { Frame } from '../../../features/buttons/gridLayout';
import type { WidgetButton } from '../../../features/widgets/WidgetButton';
import { getBindingStatus, getWidgetStatus, type WidgetStatus } from '../../../features/widgets/widgetStatus';
import { useServices } from '../../../services/ServicesContext';
import { useProStatus } from '../../../services/useProStatus';

import { AssignedTile } from './AssignedTile';
import { LiveWidgetTile } from './LiveWidgetTile';
import { PlaceholderFace } from './PlaceholderFace';

type PlaceholderStatus = Exclude<WidgetStatus, 'ready' | 'loading'>;

const REASONS: Record<PlaceholderStatus, { icon: LucideIcon; text: MessageDescriptor }> = {
  proRequired: { icon: Lock, text: msg`Needs Pro` },
  proUnverified: { icon: CloudOff, text: msg`Connect once` },
  phoneLocked: { icon: EyeOff, text: msg`Unlock to show` },
  unbound: { icon: RefreshCw, text: msg`Tap to set up` },
  providerMissing: { icon: CircleQuestionMark, text: msg`Not installed` },
};

interface Props {
  button: WidgetButton;
  frame: Frame;
}

/** The widget itself or, if it cannot be shown, an ordinary button that gives the reason. */
export function WidgetTile({ button, frame }: Props): ReactNode {
  const { t } = useLingui();
  const { widgets } = useServices();
  const bindingStatus = useStore(widgets.store, (state) => getBindingStatus(button.action, state));
  const isPhoneLocked = useIsPhoneLocked();
  const status = getWidgetStatus(bindingStatus, useProStatus(), isPhoneLocked);

  if (status === 'ready' || status === 'loading') {
    return (
      <LiveWidgetTile button={button} frame={frame} widgetId={status === 'ready' ? button.action.widgetId : null} />
    );
  }
  const { icon, text } = REASONS[status];
  const name = button.label || button.action.name;
  return (
    <AssignedTile
      button={button}
      frame={frame}
      face={<PlaceholderFace name={name} icon={icon} reason={t(text)} tileSize={frame} />}
    />
  );
}
