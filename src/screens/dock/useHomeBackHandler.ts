import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Consumes Back while the calling screen is focused and this app is the home app, so that Back does not finish it. */
export function useHomeBackHandler(): void {
  const { permissions, platform } = useServices();

  useFocusEffect(
    useCallback(
      () => platform.backButton.addBackHandler(() => permissions.isGranted('homeRole')),
      [permissions, platform],
    ),
  );
}
