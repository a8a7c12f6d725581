import { noop } from 'es-toolkit/function';
import pLimit from 'p-limit';

import type { AudioModeSource } from '../../platform/AudioModeSource';
import type { AudioOutput } from '../../platform/AudioOutput';
import type { CancelTimeout } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { DockEventLog } from '../dock-mode/createDockEventLog';
import type { DockModeService } from '../dock-mode/createDockModeService';
import type { DockEvent } from '../dock-mode/DockEvent';
import type { MediaService } from '../media/createMediaService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';
import type { StorageService } from '../storage/createStorageService';

import { createDockingVolume } from './createDockingVolume';
import { scheduleAppLaunch, type AppLaunchDependencies } from './scheduleAppLaunch';

/** A Bluetooth device connects a few seconds before Android routes the audio to it. */
const BLUETOOTH_AUDIO_DELAY_MS = 4_000;

/** Runs the user's actions for docking and leaving, once for each run of dock mode. */
export interface DockingActionService {
  loadState: () => Promise<void>;
  startService: () => void;
}

interface Dependencies extends AppLaunchDependencies {
  audioModeSource: AudioModeSource;
  audioOutput: AudioOutput;
  dockEvents: DockEventLog;
  dockMode: DockModeService;
  errors: ErrorReporter;
  media: MediaService;
  settings: SettingsService;
  storage: StorageService;
}

export function createDockingActionService(dependencies: Dependencies): DockingActionService {
  const { audioModeSource, audioOutput, scheduler } = dependencies;
  const { dockEvents, dockMode, errors, media, settings, storage } = dependencies;
  const mediaVolume = createDockingVolume(audioOutput, storage);
  const runInOrder = pLimit(1);
  let cancelAudioStart: CancelTimeout | undefined;
  let cancelAppLaunch: CancelTimeout | undefined;
  /** Android 17 ignores a volume change from the background once the foreground service has stopped. */
  let releaseForegroundService: Unsubscribe = noop;

  function enqueueAudioTask(task: () => Promise<void>): void {
    void runInOrder(() => errors.runGuarded(task));
  }

  function startAudio(): void {
    const { dockingVolume, resumeMusicOnDocking } = settings.store.getState();
    if (dockingVolume !== null) {
      enqueueAudioTask(() => mediaVolume.applyVolume(dockingVolume));
    }
    if (resumeMusicOnDocking) {
      enqueueAudioTask(resumeMusicOutsideCall);
    }
  }

  async function resumeMusicOutsideCall(): Promise<void> {
    if (audioModeSource.getAudioMode() === 'normal') {
      await media.sendMediaKey('play');
    }
  }

  function handleStart({ cause }: DockEvent): void {
    releaseForegroundService = dockMode.retainForegroundService();
    cancelAudioStart = scheduler.scheduleTimeout(startAudio, cause === 'bluetooth' ? BLUETOOTH_AUDIO_DELAY_MS : 0);

    const { dockingApp } = settings.store.getState();
    if (dockingApp) {
      cancelAppLaunch = scheduleAppLaunch(dependencies, dockingApp.packageName);
    }
  }

  function handleEnd({ cause }: DockEvent): void {
    cancelAudioStart?.();
    cancelAppLaunch?.();
    // After a process restart the phone may have left the car hours ago, so the current playback is unrelated.
    if (settings.store.getState().pauseMusicOnLeaving && cause !== 'restartTimeout') {
      enqueueAudioTask(() => media.sendMediaKey('pause'));
    }
    enqueueAudioTask(mediaVolume.restoreVolume);
    void runInOrder(releaseForegroundService);
  }

  function startService(): void {
    dockEvents.addEventListener((event) => {
      if (event.outcome === 'started') {
        handleStart(event);
      } else if (event.outcome === 'ended') {
        handleEnd(event);
      }
    });
    if (dockMode.store.getState().isActive) {
      releaseForegroundService = dockMode.retainForegroundService();
    } else {
      // A shutdown ends dock mode without an event.
      enqueueAudioTask(mediaVolume.restoreVolume);
    }
  }

  return { loadState: mediaVolume.loadState, startService };
}
