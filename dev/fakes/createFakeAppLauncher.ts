import type { AppLauncher, InstalledApp } from '../../src/platform/AppLauncher';

import { createEmitter } from './createEmitter';
import type { FakeAppLifecycle } from './createFakeAppLifecycle';

const PREINSTALLED_APPS: InstalledApp[] = [
  { packageName: 'com.example.maps', name: 'Maps' },
  { packageName: 'com.example.music', name: 'Music' },
  { packageName: 'com.example.calculator', name: 'Calculator' },
  { packageName: 'com.example.phone', name: 'Phone' },
  { packageName: 'com.example.audiobooks', name: 'Hörbücher' },
  { packageName: 'com.example.weather', name: 'Météo' },
  { packageName: 'com.example.radio', name: 'Radio' },
  { packageName: 'com.example.charging', name: 'Charging Station Finder' },
];

export interface FakeAppLauncher extends AppLauncher {
  installApp: (app: InstalledApp) => void;
  uninstallApp: (packageName: string) => void;
}

/** Draws the app's initial on a colour derived from its package name. */
export function createIconUri({ name, packageName }: InstalledApp): string {
  const hue = Array.from(packageName).reduce((sum, character) => (sum * 7 + character.charCodeAt(0)) % 360, 0);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <circle cx="24" cy="24" r="24" fill="hsl(${hue} 60% 40%)"/>
    <text x="24" y="33" fill="white" font-family="Roboto, sans-serif" font-size="26" text-anchor="middle">${name.charAt(0)}</text>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function createFakeAppLauncher(appLifecycle: FakeAppLifecycle): FakeAppLauncher {
  const appsByPackageName = new Map(PREINSTALLED_APPS.map((app) => [app.packageName, app]));
  const changes = createEmitter<[packageName: string]>();

  return {
    listApps: async () => [...appsByPackageName.values()],
    async getAppIconUri(packageName) {
      const app = appsByPackageName.get(packageName);
      return app ? createIconUri(app) : null;
    },
    async launchApp(packageName) {
      const app = appsByPackageName.get(packageName);
      if (!app) {
        return 'notInstalled';
      }
      appLifecycle.showOtherApp(app.name);
      return 'launched';
    },
    subscribeToAppChanges: changes.addListener,
    installApp(app) {
      appsByPackageName.set(app.packageName, app);
      changes.emitEvent(app.packageName);
    },
    uninstallApp(packageName) {
      appsByPackageName.delete(packageName);
      changes.emitEvent(packageName);
    },
  };
}
