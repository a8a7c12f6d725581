import { audioModeModule } from '../../modules/car-dock/src/AudioModeModule';
import type { AudioMode, AudioModeSource } from '../platform/AudioModeSource';
import { scheduleInterval } from '../platform/scheduleInterval';
import type { Scheduler } from '../platform/Scheduler';
import type { Unsubscribe } from '../platform/Unsubscribe';

import { getApiLevel } from './getApiLevel';

const MODE_LISTENER_API_LEVEL = 31;
const POLL_INTERVAL_MS = 500;

/** `MODE_NORMAL` and `MODE_RINGTONE`. Every other mode is a kind of call: cellular, VoIP, screened or redirected. */
const AUDIO_MODES: Partial<Record<number, AudioMode>> = { 0: 'normal', 1: 'ringing' };

function convertAudioMode(nativeMode: number): AudioMode {
  return AUDIO_MODES[nativeMode] ?? 'inCall';
}

function getAudioMode(): AudioMode {
  return convertAudioMode(audioModeModule.getMode());
}

function subscribeToModeEvents(listener: (audioMode: AudioMode) => void): Unsubscribe {
  const subscription = audioModeModule.addListener('onModeChange', (event) => listener(convertAudioMode(event.mode)));
  return () => subscription.remove();
}

export function createAndroidAudioModeSource(scheduler: Scheduler): AudioModeSource {
  function pollAudioMode(listener: (audioMode: AudioMode) => void): Unsubscribe {
    return scheduleInterval(() => listener(getAudioMode()), POLL_INTERVAL_MS, scheduler);
  }

  const hasModeEvents = getApiLevel() >= MODE_LISTENER_API_LEVEL;
  return { getAudioMode, subscribeToAudioMode: hasModeEvents ? subscribeToModeEvents : pollAudioMode };
}
