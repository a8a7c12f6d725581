import { isBoolean, isNumber } from 'es-toolkit/predicate';

import type { AudioOutput } from '../../platform/AudioOutput';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { hasFields, isNullOr } from '../storage/typeGuards';

interface SavedVolume {
  volume: number;
  isMediaDeviceConnected: boolean;
}

const isSavedVolume = hasFields<SavedVolume>({ volume: isNumber, isMediaDeviceConnected: isBoolean });

/** Changes the media volume and stores the previous one, so that it survives a process restart. */
interface DockingVolume {
  loadState: () => Promise<void>;
  applyVolume: (volume: number) => Promise<void>;
  /** Has no effect unless `applyVolume` was called since the last restore. */
  restoreVolume: () => Promise<void>;
}

export function createDockingVolume(audioOutput: AudioOutput, storage: StorageService): DockingVolume {
  const volumeBeforeDocking = createDeviceValue(storage, 'volumeBeforeDocking', null, isNullOr(isSavedVolume));

  async function applyVolume(dockingVolume: number): Promise<void> {
    const { volume, isMediaDeviceConnected } = await audioOutput.getState();
    const isSaved = await volumeBeforeDocking.updateValue(() => ({ volume, isMediaDeviceConnected }));
    if (isSaved) {
      await audioOutput.setVolume(dockingVolume);
    }
  }

  async function restoreVolume(): Promise<void> {
    const savedVolume = volumeBeforeDocking.store.getState();
    if (!savedVolume) {
      return;
    }
    // Android keeps one volume for each output. The car's volume must not be written to the phone's speaker.
    const { isMediaDeviceConnected } = await audioOutput.getState();
    if (isMediaDeviceConnected === savedVolume.isMediaDeviceConnected) {
      await audioOutput.setVolume(savedVolume.volume);
    }
    await volumeBeforeDocking.updateValue(() => null);
  }

  return { loadState: volumeBeforeDocking.loadValue, applyVolume, restoreVolume };
}
