import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeAreaSize } from '../../components/layout/useSafeAreaSize';
import { GRID_GAP } from '../../features/buttons/gridLayout';
import { DISPLAY_TYPES } from '../../features/displays/DisplayType';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import type { ScreenProps } from '../routes';

import { CockpitCenter } from './CockpitCenter';
import { calculateCockpitLayout } from './cockpitLayout';
import { CockpitTile } from './CockpitTile';

export function CockpitScreen({ route }: ScreenProps<'Cockpit'>): ReactNode {
  const { t } = useLingui();
  const { buttonActions } = useServices();
  const { top, left } = useSafeAreaInsets();
  const screenSize = useSafeAreaSize();
  const [isMirrored] = useSetting('mirrorCockpit');
  const { isLandscape, tileSize, centerSize } = calculateCockpitLayout(screenSize);
  const tiles = DISPLAY_TYPES.filter((type) => type !== route.params.displayType).map((type) => (
    <CockpitTile key={type} type={type} size={tileSize} />
  ));
  const tilePairStyle = [styles.tilePair, !isLandscape && styles.row];

  return (
    <View style={styles.screen}>
      {/* Behind the displays rather than around them, so that a screen reader can reach each one. */}
      <Pressable
        role="button"
        aria-label={t`Close Cockpit`}
        onPress={buttonActions.closeCockpit}
        style={StyleSheet.absoluteFill}
      />
      <View
        testID="cockpit-displays"
        style={[styles.displays, screenSize, { top, left }, isLandscape && styles.row, isMirrored && styles.mirrored]}
      >
        <View style={tilePairStyle}>{tiles.slice(0, 2)}</View>
        <CockpitCenter {...route.params} size={centerSize} />
        <View style={tilePairStyle}>{tiles.slice(2)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  displays: { padding: GRID_GAP, gap: GRID_GAP, pointerEvents: 'box-none' },
  tilePair: { gap: GRID_GAP, pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  // The reflection swaps top and bottom of a phone that lies flat with its top edge pointing forwards.
  mirrored: { transform: [{ scaleY: -1 }] },
});
