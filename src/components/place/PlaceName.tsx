import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { FittedTitle } from '../layout/FittedTitle';
import { useLocationAccess } from '../state/useLocationAccess';
import { SPACING } from '../theme/tokens';

interface Props {
  /** In sp. */
  maxFontSize?: number;
  textAlign?: 'left' | 'center';
}

/** The town, or else the country. Renders nothing before the first lookup result and without location access. */
export function PlaceName({ maxFontSize = 24, textAlign = 'left' }: Props): ReactNode {
  const { t } = useLingui();
  const { place } = useServices();
  const access = useLocationAccess();
  const name = useStore(place.store, (state) => state.townName ?? state.countryName);
  const isStale = useStore(place.store, (state) => state.isStale);

  if (name === null || access !== 'available') {
    return null;
  }

  return (
    <FittedTitle
      testID="place-name"
      aria-label={isStale ? t`Last known place: ${name}` : undefined}
      color={isStale ? 'secondaryText' : 'label'}
      maxFontSize={maxFontSize}
      style={[styles.name, { textAlign }, isStale && styles.stale]}
    >
      {name}
    </FittedTitle>
  );
}

const styles = StyleSheet.create({
  name: { marginHorizontal: SPACING.md },
  stale: { fontWeight: '400' },
});
