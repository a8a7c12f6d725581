import { useLingui } from '@lingui/react/macro';
import Magnet from 'lucide-react-native/icons/magnet';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { useHasMagnetometer } from '../../components/requirements/useHasMagnetometer';
import { Section } from '../../components/rows/Section';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';
import { MAGNET_THRESHOLD_MICROTESLA } from '../../features/dock-mode/DockState';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

import { useTriggerPermissionPrompts } from './useTriggerPermissionPrompts';

/** Returns whole microtesla, or null before the first sample. The sensor runs only in the foreground. */
function useFieldStrength(): number | null {
  const { lifecycle, platform } = useServices();
  const isForeground = useStore(lifecycle.store, (state) => state.isForeground);
  const [fieldMicrotesla, setFieldMicrotesla] = useState<number | null>(null);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    return platform.magnetometer.watchFieldStrength((sample) => setFieldMicrotesla(Math.ceil(sample)));
  }, [isForeground, platform]);

  return fieldMicrotesla;
}

function FieldReadingSection(): ReactNode {
  const { t } = useLingui();
  const fieldMicrotesla = useFieldStrength();
  const isAboveThreshold = fieldMicrotesla !== null && fieldMicrotesla > MAGNET_THRESHOLD_MICROTESLA;

  return (
    <Section
      title={t`Magnetic field now`}
      footnote={t`Check the reading in and out of the mount. If a magnetic case keeps it above ${MAGNET_THRESHOLD_MICROTESLA} µT, use power or Bluetooth instead.`}
    >
      <View style={styles.reading}>
        <AppText color="accent" style={styles.value}>{`${fieldMicrotesla ?? '—'} µT`}</AppText>
        <AppText aria-live="polite" variant="emphasis">
          {isAboveThreshold ? t`Counts as docked` : t`Does not count as docked`}
        </AppText>
      </View>
    </Section>
  );
}

export function MagnetTriggerScreen(): ReactNode {
  const { t } = useLingui();
  const isAvailable = useHasMagnetometer();
  const { updateTriggers, permissionDialog } = useTriggerPermissionPrompts();
  const [isOn] = useSetting('triggerOnMagnet');

  return (
    <SetupScreen title={t`Magnet`}>
      <Section>
        <SwitchRow
          icon={Magnet}
          title={t`Start in a magnetic mount`}
          description={
            isAvailable
              ? t`Above ${MAGNET_THRESHOLD_MICROTESLA} µT for 2 seconds, with the screen on.`
              : t`This phone has no magnetic field sensor.`
          }
          value={isOn}
          // A backup from another phone can have switched it on.
          isDisabled={!isAvailable && !isOn}
          onChange={(triggerOnMagnet) => void updateTriggers({ triggerOnMagnet })}
        />
      </Section>
      {isAvailable && <FieldReadingSection />}
      {permissionDialog}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', padding: SPACING.lg },
  value: { fontSize: 44, lineHeight: 52, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
