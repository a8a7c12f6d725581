import type { MicrophoneNotification } from '../../platform/MicrophoneService';
import type { Button } from '../buttons/Button';
import type { SpeedUnit } from '../settings/Settings';

/** The text that voice control needs outside React, in the interface language. */
export interface VoiceTexts {
  getButtonLabel: (button: Button, defaultSpeedUnit: SpeedUnit) => string;
  getDialAnnouncement: (name: string) => string;
  getNotification: () => MicrophoneNotification;
}
