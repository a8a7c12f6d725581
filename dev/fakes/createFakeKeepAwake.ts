import type { KeepAwake } from '../../src/platform/KeepAwake';

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: () => boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isKeepAwakeEnabled = false;
  return {
    async setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
    },
    isEnabled: () => isKeepAwakeEnabled,
  };
}
