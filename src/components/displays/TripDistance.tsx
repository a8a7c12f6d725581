import type { ReactNode } from 'react';

import type { Size } from '../../features/buttons/gridLayout';
import { formatDistance } from '../../features/trip/tripFormats';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { FittedValue } from '../text/FittedValue';

import { useFocusedValue } from './useFocusedValue';

export function TripDistance({ maxSize }: { maxSize: Size }): ReactNode {
  const { trip } = useServices();
  const [speedUnit] = useSetting('speedUnit');
  const [language] = useSetting('language');
  const text = useFocusedValue(trip.store.subscribe, () =>
    formatDistance(trip.store.getState().totals.distanceM, speedUnit, language),
  );
  return <FittedValue text={text} sizingText="00.0 km" maxSize={maxSize} />;
}
