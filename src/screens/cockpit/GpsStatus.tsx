import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayCaption } from '../../components/displays/DisplayCaption';
import { LocationPrompt } from '../../components/displays/LocationPrompt';
import { useHasGpsFix } from '../../components/state/useHasGpsFix';
import { useLocationAccess } from '../../components/state/useLocationAccess';

/** Shows why the GPS displays have no value. Renders nothing while they have one. */
export function GpsStatus(): ReactNode {
  const { t } = useLingui();
  const access = useLocationAccess();
  const hasFix = useHasGpsFix();

  if (access !== 'available') {
    return <LocationPrompt access={access} />;
  }
  return (
    !hasFix && (
      <View style={styles.caption}>
        <DisplayCaption text={t`No GPS fix`} color="secondaryText" />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // Lets a tap close the Cockpit. Android ignores `pointerEvents` on the text itself.
  caption: { pointerEvents: 'none' },
});
