import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Size } from '../../features/buttons/gridLayout';
import { formatDistance } from '../../features/trip/tripFormats';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { FittedValue } from '../text/FittedValue';

export function TripDistance({ maxSize }: { maxSize: Size }): ReactNode {
  const [speedUnit] = useSetting('speedUnit');
  const [language] = useSetting('language');
  const text = useStore(useServices().trip.store, ({ totals }) =>
    formatDistance(totals.distanceM, speedUnit, language),
  );
  return <FittedValue text={text} sizingText="00.0 km" maxSize={maxSize} />;
}
