import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasGpsFix } from '../../components/state/useHasGpsFix';
import { useIsVoiceActive } from '../../components/state/useIsVoiceActive';
import { SPACING } from '../../components/theme/tokens';
import { ListeningIndicator } from '../../components/voice/ListeningIndicator';
import { VoiceStatusText } from '../../components/voice/VoiceStatusText';

import { GpsStatus } from './GpsStatus';

/** The line below the main display. While voice control runs it shows the microphone, and with a fix the last phrase. */
export function CockpitStatus(): ReactNode {
  const isVoiceActive = useIsVoiceActive();
  const hasFix = useHasGpsFix();

  if (!isVoiceActive) {
    return <GpsStatus />;
  }

  return (
    <View style={styles.line}>
      <ListeningIndicator />
      <View style={styles.text}>{hasFix ? <VoiceStatusText isCompact /> : <GpsStatus />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, pointerEvents: 'box-none' },
});
