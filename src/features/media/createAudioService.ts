import { createStore } from 'zustand/vanilla';

import type { AudioOutput } from '../../platform/AudioOutput';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';

/** If Android has not changed the audio route within this time, the request counts as refused. */
const SPEAKER_TIMEOUT_MS = 1_000;

interface AudioState {
  isMuted: boolean;
  isSpeakerOn: boolean;
}

/** The asynchronous methods reject if the device call fails, so callers use `errors.runGuarded`. */
export interface AudioService extends Pick<AudioOutput, 'adjustVolume' | 'setVolume'> {
  /** Current only while `watchState` runs. */
  store: ReadonlyStore<AudioState>;
  watchState: () => Unsubscribe;
  /** The media volume from 0 to 1. It is 0 while muted. */
  getVolume: () => Promise<number>;
  toggleMute: () => Promise<void>;
  /** Shows a notice if Android does not apply the change. */
  toggleSpeaker: () => Promise<void>;
}

interface Dependencies {
  audioOutput: AudioOutput;
  scheduler: Scheduler;
  errors: ErrorReporter;
  notices: NoticeService;
}

export function createAudioService({ audioOutput, scheduler, errors, notices }: Dependencies): AudioService {
  const store = createStore<AudioState>(() => ({ isMuted: false, isSpeakerOn: false }));
  let cancelSpeakerCheck: CancelTimeout | undefined;

  async function refreshState(): Promise<AudioState> {
    const { volume, isSpeakerOn } = await audioOutput.getState();
    store.setState({ isMuted: volume === 0, isSpeakerOn });
    return store.getState();
  }

  function watchState(): Unsubscribe {
    void errors.runGuarded(refreshState);
    return audioOutput.subscribeToChanges(() => void errors.runGuarded(refreshState));
  }

  async function toggleMute(): Promise<void> {
    const { isMuted: wasMuted } = await refreshState();
    await audioOutput.adjustVolume(wasMuted ? 'unmute' : 'mute');
    const { isMuted } = await refreshState();
    if (wasMuted && isMuted) {
      // The volume had been lowered to 0, so there was no level to restore.
      await audioOutput.adjustVolume('raise');
    }
  }

  async function checkSpeaker(expectedIsOn: boolean): Promise<void> {
    const { isSpeakerOn } = await refreshState();
    if (isSpeakerOn !== expectedIsOn) {
      notices.showNotice({ code: 'speakerRefused' });
    }
  }

  async function toggleSpeaker(): Promise<void> {
    const isOn = !(await refreshState()).isSpeakerOn;
    await audioOutput.setSpeakerOn(isOn);
    cancelSpeakerCheck?.();
    cancelSpeakerCheck = scheduler.scheduleTimeout(
      () => void errors.runGuarded(() => checkSpeaker(isOn)),
      SPEAKER_TIMEOUT_MS,
    );
    await refreshState();
  }

  return {
    store,
    watchState,
    getVolume: async () => (await audioOutput.getState()).volume,
    setVolume: (volume) => audioOutput.setVolume(volume),
    adjustVolume: (adjustment) => audioOutput.adjustVolume(adjustment),
    toggleMute,
    toggleSpeaker,
  };
}
