import type { ReactNode } from 'react';

import { useIsVoiceActive } from '../../components/voice/useIsVoiceActive';

import { TopBar } from './top-bar/TopBar';
import { VoiceOverlay } from './voice/VoiceOverlay';

export function DockHeader(): ReactNode {
  return useIsVoiceActive() ? <VoiceOverlay /> : <TopBar />;
}
