import { useLingui } from '@lingui/react/macro';
import { uniq } from 'es-toolkit/array';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SunDim from 'lucide-react-native/icons/sun-dim';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { SliderRow } from '../../components/rows/SliderRow';
import { LUX_THRESHOLD_RANGE } from '../../features/settings/Settings';
import { getDayThresholdLux } from '../../features/theme/createLightHysteresis';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

const { min, max } = LUX_THRESHOLD_RANGE;

/** Roughly logarithmic, like the perception of light. */
const THRESHOLD_STEPS_LUX = [min, 2, 3, 5, 7, 10, 15, 20, 30, 40, 50, 70, 100, 150, 200, 300, 500, 700, max];

function IlluminanceRow(): ReactNode {
  const { t } = useLingui();
  const lux = useStore(useServices().automaticTheme.store, ({ illuminanceLux }) =>
    illuminanceLux === null ? null : Math.round(illuminanceLux),
  );
  return <RowContent icon={Lightbulb} title={t`Light now`} valueText={lux === null ? '—' : t`${lux} lux`} />;
}

export function LightSensorSection(): ReactNode {
  const { t } = useLingui();
  const [luxThreshold, setLuxThreshold] = useSetting('luxThreshold');
  // A threshold from a backup can lie between two steps.
  const stepsLux = uniq([...THRESHOLD_STEPS_LUX, luxThreshold]).sort((first, second) => first - second);
  const dayLux = Math.floor(getDayThresholdLux(luxThreshold));

  function getStepLux(stepIndex: number): number {
    return stepsLux[stepIndex] ?? luxThreshold;
  }

  function formatStep(stepIndex: number): string {
    const lux = getStepLux(stepIndex);
    return t`${lux} lux`;
  }

  return (
    <Section
      title={t`Sensitivity`}
      footnote={t`Night begins after 10 seconds below ${luxThreshold} lux, and day after 10 seconds above ${dayLux} lux.`}
    >
      <IlluminanceRow />
      <SliderRow
        icon={SunDim}
        title={t`Night below`}
        value={stepsLux.indexOf(luxThreshold)}
        min={0}
        max={stepsLux.length - 1}
        step={1}
        formatValue={formatStep}
        onChange={(stepIndex) => setLuxThreshold(getStepLux(stepIndex))}
      />
    </Section>
  );
}
