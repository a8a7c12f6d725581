import { useStore } from 'zustand';

import type { Settings } from '../features/settings/Settings';

import { useServices } from './ServicesContext';

/** Like `useState`, for one stored setting. The value changes once the write is committed. */
export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useServices();
  const value = useStore(settings.store, (state) => state[key]);
  return [value, (nextValue) => void settings.updateSettings({ [key]: nextValue })];
}
