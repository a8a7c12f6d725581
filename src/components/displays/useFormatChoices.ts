import { useLingui } from '@lingui/react/macro';

import { SPEED_UNIT_SYMBOLS } from '../../features/displays/units';
import type { DisplayFormats } from '../../features/settings/Settings';
import type { Choice } from '../rows/RadioGroup';

type FormatChoices = { [Key in keyof DisplayFormats]: Choice<DisplayFormats[Key]>[] };

export function useFormatChoices(): FormatChoices {
  const { t } = useLingui();
  return {
    speedUnit: [
      { value: 'kmh', label: SPEED_UNIT_SYMBOLS.kmh },
      { value: 'mph', label: SPEED_UNIT_SYMBOLS.mph },
    ],
    altitudeUnit: [
      { value: 'm', label: t`Metres` },
      { value: 'ft', label: t`Feet` },
    ],
    directionLanguage: [
      { value: 'en', label: t`English`, description: 'N, NE, E, SE' },
      { value: 'de', label: t`German`, description: 'N, NO, O, SO' },
    ],
    clockFormat: [
      { value: '24', label: t`24-hour`, description: '14:05' },
      { value: '12', label: t`12-hour`, description: '2:05 PM' },
    ],
    dateStyle: [
      { value: 'eu', label: t`DD.MM.YYYY` },
      { value: 'us', label: t`MM/DD/YYYY` },
    ],
  };
}
