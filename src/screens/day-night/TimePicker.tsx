import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { useIsLandscape } from '../../components/layout/useIsLandscape';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { CORNER_RADIUS, SPACING } from '../../components/theme/tokens';
import type { ClockFormat } from '../../features/settings/Settings';
import { formatTimeOfDay, shiftTimeOfDay } from '../../features/theme/switchHours';

const MINUTES_PER_HOUR = 60;
const MINUTE_STEP = 5;
const MAX_FONT_SCALE = 1.2;

interface StepperProps {
  valueText: string | undefined;
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
}

/** Horizontal in landscape, where a dialog has little height. */
function Stepper({ valueText, decreaseLabel, increaseLabel, onStep }: StepperProps): ReactNode {
  const palette = usePalette();
  const flexDirection = useIsLandscape() ? 'row' : 'column-reverse';

  return (
    <View style={[styles.stepper, { flexDirection, backgroundColor: palette.background }]}>
      <IconButton icon={Minus} label={decreaseLabel} onPress={() => onStep(-1)} />
      <AppText aria-live="polite" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {valueText}
      </AppText>
      <IconButton icon={Plus} label={increaseLabel} onPress={() => onStep(1)} />
    </View>
  );
}

interface Props {
  /** `HH:mm`. */
  timeOfDay: string;
  clockFormat: ClockFormat;
  onChange: (timeOfDay: string) => void;
}

export function TimePicker({ timeOfDay, clockFormat, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const [hourText, minuteText, periodText] = formatTimeOfDay(timeOfDay, clockFormat).split(/[: ]/);

  return (
    <View style={styles.picker}>
      <Stepper
        valueText={hourText}
        decreaseLabel={t`1 hour earlier`}
        increaseLabel={t`1 hour later`}
        onStep={(direction) => onChange(shiftTimeOfDay(timeOfDay, direction * MINUTES_PER_HOUR))}
      />
      <AppText aria-hidden variant="driving">
        :
      </AppText>
      <Stepper
        valueText={minuteText}
        decreaseLabel={t`${MINUTE_STEP} minutes earlier`}
        increaseLabel={t`${MINUTE_STEP} minutes later`}
        onStep={(direction) => onChange(shiftTimeOfDay(timeOfDay, direction * MINUTE_STEP))}
      />
      {periodText !== undefined && (
        <AppText variant="driving" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {periodText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  stepper: { alignItems: 'center', padding: SPACING.xs, borderRadius: CORNER_RADIUS.tile },
  value: {
    minWidth: 76,
    fontSize: 48,
    lineHeight: 56,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
