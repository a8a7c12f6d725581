import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isGpsDisplayType, type DisplayType } from '../../features/displays/DisplayType';
import { formatDisplayValue } from '../../features/displays/formatDisplayValue';
import type { DisplayFormats } from '../../features/settings/Settings';
import { useServices } from '../../services/ServicesContext';

import { useFocusedValue } from './useFocusedValue';

function selectDisplayFormats(settings: DisplayFormats): DisplayFormats {
  const { speedUnit, altitudeUnit, directionLanguage, clockFormat, dateStyle } = settings;
  return { speedUnit, altitudeUnit, directionLanguage, clockFormat, dateStyle };
}

/** Returns the display's current text. A fix or a new minute causes a render only if it changes that text. */
export function useDisplayValue(type: DisplayType, formatOverrides?: Partial<DisplayFormats>): string {
  const { clock, location, platform, settings } = useServices();
  const formats = { ...useStore(settings.store, useShallow(selectDisplayFormats)), ...formatOverrides };

  function getLocalDate(): Date {
    return platform.deviceInfo.getLocalDate(Date.now());
  }

  return useFocusedValue(isGpsDisplayType(type) ? location.store.subscribe : clock.subscribeToMinutes, () =>
    formatDisplayValue(type, { gpsValues: location.store.getState().reading, getLocalDate, formats }),
  );
}
