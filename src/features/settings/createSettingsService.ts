import { createStore } from 'zustand/vanilla';

import type { DeviceInfo } from '../../platform/DeviceInfo';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { PendingWrite, StorageService } from '../storage/createStorageService';
import { isNullOr } from '../storage/typeGuards';

import { DEFAULT_SETTINGS, getDefaultSettings } from './defaultSettings';
import { applyDeviceCap, calculateDeviceCap, isDeviceCap, NO_DEVICE_CAP, type DeviceCap } from './deviceCap';
import type { Settings } from './Settings';
import { buildSaveSettingsStatement, parseSettingsRow, SELECT_SETTINGS } from './settingsSql';

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  loadState: () => Promise<void>;
  getDeviceCap: () => DeviceCap;
  /** A count above the device cap is clamped, with a notice. Resolves to whether the write was committed. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
  /** Prepares replacing all settings, clamped to the device cap, as part of a larger transaction. */
  prepareWrite: (settings: Settings) => PendingWrite;
}

interface Dependencies {
  deviceInfo: DeviceInfo;
  errors: ErrorReporter;
  notices: NoticeService;
  storage: StorageService;
}

export function createSettingsService({ deviceInfo, errors, notices, storage }: Dependencies): SettingsService {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const deviceCap = createDeviceValue(storage, 'deviceCap', null, isNullOr(isDeviceCap));

  function getDeviceCap(): DeviceCap {
    return deviceCap.store.getState() ?? NO_DEVICE_CAP;
  }

  function prepareWrite(settings: Settings): PendingWrite {
    const cappedSettings = applyDeviceCap(settings, getDeviceCap());
    return { statements: [buildSaveSettingsStatement(cappedSettings)], onCommit: () => store.setState(cappedSettings) };
  }

  async function saveInitialDeviceCap(): Promise<void> {
    const initialCap = calculateDeviceCap(deviceInfo.getTotalMemoryBytes());
    await deviceCap.updateValue(() => initialCap);
  }

  async function loadState(): Promise<void> {
    await errors.runGuarded(() => store.setState(getDefaultSettings(deviceInfo.getLocale())));

    await deviceCap.loadValue();
    if (!deviceCap.store.getState()) {
      await errors.runGuarded(saveInitialDeviceCap);
    }

    const [storedSettings] = await storage.readRows(SELECT_SETTINGS, parseSettingsRow);
    if (storedSettings) {
      store.setState(storedSettings);
    } else {
      await storage.commitWrite(() => prepareWrite(store.getState()));
    }
  }

  function showCapNotice({ pageCount = 1, buttonsPerPage = 1 }: Partial<Settings>): void {
    const { maxPageCount, maxButtonsPerPage } = getDeviceCap();
    if (pageCount > maxPageCount) {
      notices.showNotice({ code: 'pageCountCapped', values: { maxPageCount } });
    } else if (buttonsPerPage > maxButtonsPerPage) {
      notices.showNotice({ code: 'buttonCountCapped', values: { maxButtonsPerPage } });
    }
  }

  async function updateSettings(changes: Partial<Settings>): Promise<boolean> {
    const isCommitted = await storage.commitWrite(() => prepareWrite({ ...store.getState(), ...changes }));
    if (isCommitted) {
      showCapNotice(changes);
    }
    return isCommitted;
  }

  return { store, loadState, getDeviceCap, updateSettings, prepareWrite };
}
