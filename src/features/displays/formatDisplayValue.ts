import type { DisplayFormats } from '../settings/Settings';

import { formatDate, formatTime } from './clockFormats';
import type { DisplayType } from './DisplayType';
import { formatAltitude, formatDirection, formatSpeed } from './gpsFormats';

/** A value that is not known is null. */
export interface GpsValues {
  speedMps: number | null;
  headingDeg: number | null;
  /** Above mean sea level. */
  altitudeM: number | null;
}

interface DisplayInput {
  gpsValues: GpsValues | null;
  /** Called only for the time and the date, because it asks the device for its time zone. */
  getLocalDate: () => Date;
  formats: DisplayFormats;
}

export function formatDisplayValue(type: DisplayType, { gpsValues, getLocalDate, formats }: DisplayInput): string {
  const { speedMps = null, headingDeg = null, altitudeM = null } = gpsValues ?? {};
  switch (type) {
    case 'speed':
      return formatSpeed(speedMps, formats.speedUnit);
    case 'direction':
      return formatDirection(headingDeg, speedMps, formats.directionLanguage);
    case 'altitude':
      return formatAltitude(altitudeM, formats.altitudeUnit);
    case 'time':
      return formatTime(getLocalDate(), formats.clockFormat);
    case 'date':
      return formatDate(getLocalDate(), formats.dateStyle);
  }
}
