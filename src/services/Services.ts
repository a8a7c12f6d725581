import type { StoreApi } from 'zustand/vanilla';

import type { DevicePlatform } from '../platform/DevicePlatform';
import type { DatabaseProblem } from '../platform/SqlDriver';

import type { ActionServices } from './groups/createActionServices';
import type { CoreServices } from './groups/createCoreServices';
import type { DockModeServices } from './groups/createDockModeServices';
import type { DrivingServices } from './groups/createDrivingServices';
import type { ProServices } from './groups/createProServices';
import type { SetupServices } from './groups/createSetupServices';
import type { ThemeServices } from './groups/createThemeServices';
import type { VoiceServices } from './groups/createVoiceServices';

export interface StartupState {
  status: 'starting' | 'ready' | 'failed';
  /** The cause of a `failed` status, if it is known. */
  databaseProblem?: DatabaseProblem | null;
}

/** Created once for each process, outside React, because some services work while no screen is mounted. */
export interface Services
  extends
    CoreServices,
    DockModeServices,
    DrivingServices,
    ThemeServices,
    ProServices,
    ActionServices,
    VoiceServices,
    SetupServices {
  platform: DevicePlatform;
  startupStore: StoreApi<StartupState>;
}
