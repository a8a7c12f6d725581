import { createStore } from 'zustand/vanilla';

import type { DevicePlatform } from '../platform/DevicePlatform';

import { createActionServices } from './groups/createActionServices';
import { createCoreServices } from './groups/createCoreServices';
import { createDockModeServices } from './groups/createDockModeServices';
import { createDrivingServices } from './groups/createDrivingServices';
import { createProServices } from './groups/createProServices';
import { createSetupServices } from './groups/createSetupServices';
import { createThemeServices } from './groups/createThemeServices';
import { createVoiceServices } from './groups/createVoiceServices';
import type { Services, StartupState } from './Services';

/**
 * Connects the services in dependency order. Has no side effects: `startServices` starts them. A factory receives
 * more than it needs, and its `Dependencies` type names the part that it may use.
 */
export function createServices(platform: DevicePlatform): Services {
  const core = createCoreServices(platform);
  const dependencies = { ...platform, ...core };
  const dockMode = createDockModeServices(dependencies);
  const driving = createDrivingServices({ ...dependencies, ...dockMode });
  const theme = createThemeServices({ ...dependencies, ...driving });
  const pro = createProServices({ ...dependencies, ...dockMode, ...driving });
  const actions = createActionServices({ ...dependencies, ...pro, ...theme });
  const voice = createVoiceServices({ ...dependencies, ...actions, ...dockMode });
  const setup = createSetupServices({ ...dependencies, ...theme });
  const startupStore = createStore<StartupState>(() => ({ status: 'starting' }));

  return { platform, startupStore, ...core, ...dockMode, ...driving, ...theme, ...pro, ...actions, ...voice, ...setup };
}
