import { useLingui } from '@lingui/react/macro';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Section } from '../../components/rows/Section';
import { SliderRow } from '../../components/rows/SliderRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useLocationAccess } from '../../components/state/useLocationAccess';
import { SPEED_UNIT_SYMBOLS } from '../../features/displays/units';
import { LOCK_SPEED_KMH } from '../../features/driving-lock/createDrivingLockService';
import { SPEED_ALERT_RANGE_KMH } from '../../features/settings/Settings';
import { convertFromKmh, convertToKmh } from '../../features/speed-alert/speedLimit';
import { useSetting } from '../../services/useSetting';

/** In the speed unit, as on road signs. */
const LIMIT_STEP = 5;

function SpeedLimitRow(): ReactNode {
  const { t } = useLingui();
  const [unit] = useSetting('speedUnit');
  const [limitKmh, setLimitKmh] = useSetting('speedAlertLimitKmh');

  return (
    <SliderRow
      icon={Gauge}
      title={t`Warn above`}
      value={convertFromKmh(limitKmh, unit)}
      min={Math.ceil(convertFromKmh(SPEED_ALERT_RANGE_KMH.min, unit) / LIMIT_STEP) * LIMIT_STEP}
      max={convertFromKmh(SPEED_ALERT_RANGE_KMH.max, unit)}
      step={LIMIT_STEP}
      formatValue={(limit) => `${limit} ${SPEED_UNIT_SYMBOLS[unit]}`}
      onChange={(limit) => setLimitKmh(convertToKmh(limit, unit))}
    />
  );
}

export function DrivingSection(): ReactNode {
  const { t } = useLingui();
  const access = useLocationAccess();
  const [accuracy] = useSetting('locationAccuracy');
  const [unit] = useSetting('speedUnit');
  const [isAlertOn, setIsAlertOn] = useSetting('speedAlert');
  const [isLockOn, setIsLockOn] = useSetting('drivingLock');
  const hasSpeed = access === 'available' && accuracy === 'high';
  const lockSpeed = `${convertFromKmh(LOCK_SPEED_KMH, unit)} ${SPEED_UNIT_SYMBOLS[unit]}`;

  return (
    <Section title={t`Driving`} footnote={hasSpeed ? undefined : t`These need location access and high accuracy.`}>
      <SwitchRow
        icon={TriangleAlert}
        title={t`Speed alert`}
        description={t`A tone and a mark when you drive too fast.`}
        value={isAlertOn}
        onChange={setIsAlertOn}
      />
      {isAlertOn && <SpeedLimitRow />}
      <SwitchRow
        icon={Hand}
        title={t`Driving lock`}
        description={t`Above ${lockSpeed}, only a passenger can change the setup.`}
        value={isLockOn}
        onChange={setIsLockOn}
      />
    </Section>
  );
}
