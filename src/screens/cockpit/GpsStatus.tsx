import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LocationPrompt } from '../../components/displays/LocationPrompt';
import { getLocationAccess } from '../../features/location/createLocationAccessService';
import { useServices } from '../../services/ServicesContext';

import { CockpitCaption } from './CockpitCaption';

/** Says why the GPS displays have no value. Renders nothing while they have one. */
export function GpsStatus(): ReactNode {
  const { t } = useLingui();
  const { location, permissions } = useServices();
  const access = useStore(permissions.store, getLocationAccess);
  const hasFix = useStore(location.store, (state) => state.reading !== null);

  if (access !== 'available') {
    return <LocationPrompt access={access} />;
  }
  return (
    !hasFix && (
      <View style={styles.caption}>
        <CockpitCaption text={t`No GPS fix`} color="secondaryText" />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // Lets a tap close the Cockpit. Android ignores `pointerEvents` on the text itself.
  caption: { pointerEvents: 'none' },
});
