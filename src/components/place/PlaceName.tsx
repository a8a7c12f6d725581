import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getLocationAccess } from '../../features/location/createLocationAccessService';
import { useServices } from '../../services/ServicesContext';
import { TOP_BAR_MAX_FONT_SCALE } from '../layout/TopBarFrame';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

/** The town, or else the country. Renders nothing before the first answer and without location access. */
export function PlaceName(): ReactNode {
  const { t } = useLingui();
  const { permissions, place } = useServices();
  const access = useStore(permissions.store, getLocationAccess);
  const name = useStore(place.store, (state) => state.townName ?? state.countryName);
  const isStale = useStore(place.store, (state) => state.isStale);

  if (name === null || access !== 'available') {
    return null;
  }

  return (
    <AppText
      testID="place-name"
      aria-label={isStale ? t`Last known place: ${name}` : undefined}
      variant="driving"
      color={isStale ? 'secondaryText' : 'label'}
      numberOfLines={1}
      maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
      style={[styles.name, isStale && styles.stale]}
    >
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%', paddingHorizontal: SPACING.md },
  stale: { fontWeight: '400' },
});
