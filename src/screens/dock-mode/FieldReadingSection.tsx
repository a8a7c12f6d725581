import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/rows/Section';
import { useIsForeground } from '../../components/state/useIsForeground';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';
import { MAGNET_THRESHOLD_MICROTESLA } from '../../features/dock-mode/DockState';
import { useServices } from '../../services/ServicesContext';

/** Returns whole microtesla, or null before the first sample. The sensor runs only in the foreground. */
function useFieldStrength(): number | null {
  const { platform } = useServices();
  const isForeground = useIsForeground();
  const [fieldMicrotesla, setFieldMicrotesla] = useState<number | null>(null);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    return platform.magnetometer.watchFieldStrength((sample) => setFieldMicrotesla(Math.ceil(sample)));
  }, [isForeground, platform]);

  return fieldMicrotesla;
}

export function FieldReadingSection(): ReactNode {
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

const styles = StyleSheet.create({
  reading: { alignItems: 'center', padding: SPACING.lg },
  value: { fontSize: 44, lineHeight: 52, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
