import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGridSize } from '../../components/layout/useGridSize';
import { useServices } from '../../services/ServicesContext';
import { ImportOfferDialog } from '../recovery/ImportOfferDialog';

import { AdStrip } from './AdStrip';
import { DockHeader } from './DockHeader';
import { DockPager } from './grid/DockPager';
import { LocationIntro } from './LocationIntro';
import { useHomeBackHandler } from './useHomeBackHandler';
import { NumberBadge } from './voice/NumberBadge';

export function DockScreen(): ReactNode {
  const { importOffer, voice } = useServices();
  // A start shows one dialog at most. The location question waits for the next start.
  const [isImportOfferDue] = useState(importOffer.isOfferDue);
  const insets = useSafeAreaInsets();
  const { width, height } = useGridSize();
  useHomeBackHandler();

  return (
    <View style={styles.screen}>
      <DockHeader />
      <View style={{ width, marginLeft: insets.left }}>
        <DockPager
          width={width}
          height={height}
          slotOverlay={NumberBadge}
          onSwipeDown={() => void voice.startListening()}
          onSwipeUp={voice.stopListening}
        />
        <AdStrip />
      </View>
      {isImportOfferDue ? <ImportOfferDialog /> : <LocationIntro />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
