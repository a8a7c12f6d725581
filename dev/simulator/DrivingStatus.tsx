import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

export function DrivingStatus({ platform }: { platform: FakePlatform }): ReactNode {
  const { toneCount } = useStore(platform.alertTone.store);
  const { notification } = useStore(platform.locationSession.store);
  return (
    <p>
      Alert tones: {toneCount}, background location: {notification ? 'on' : 'off'}
    </p>
  );
}
