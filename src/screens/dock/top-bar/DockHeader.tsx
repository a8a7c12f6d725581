import type { ReactNode } from 'react';

import { useIsVoiceActive } from '../../../components/state/useIsVoiceActive';

import { TopBar } from './TopBar';
import { VoiceOverlay } from './VoiceOverlay';

export function DockHeader(): ReactNode {
  return useIsVoiceActive() ? <VoiceOverlay /> : <TopBar />;
}
