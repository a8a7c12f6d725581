import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGridSize } from '../../components/layout/useGridSize';
import { useServices } from '../../services/ServicesContext';
import { ImportOfferDialog } from '../recovery/ImportOfferDialog';

import { AdStrip } from './AdStrip';
import { DockPager } from './grid/DockPager';
import { LocationIntro } from './LocationIntro';
import { DockHeader } from './top-bar/DockHeader';
import { useHomeBackHandler } from './useHomeBackHandler';

export function DockScreen(): ReactNode {
  const { importOffer } = useServices();
  // A start shows one dialog at most: an import offer defers `LocationIntro` to the next start.
  const [isImportOfferDue] = useState(importOffer.isOfferDue);
  const insets = useSafeAreaInsets();
  const { width, height } = useGridSize();
  useHomeBackHandler();

  return (
    <View style={styles.screen}>
      <DockHeader />
      <View style={{ width, marginLeft: insets.left }}>
        <DockPager width={width} height={height} />
        <AdStrip />
      </View>
      {isImportOfferDue ? <ImportOfferDialog /> : <LocationIntro />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
