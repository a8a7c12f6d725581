import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetupHeader } from '../../components/layout/SetupHeader';
import { SetupScreenFrame } from '../../components/layout/SetupScreenFrame';
import { useSafeAreaSize } from '../../components/layout/useSafeAreaSize';
import { useIsVoiceActive } from '../../components/state/useIsVoiceActive';
import { CONTROL_SIZE } from '../../components/theme/tokens';
import { ListeningIndicator } from '../../components/voice/ListeningIndicator';
import { GRID_GAP, type Size } from '../../features/buttons/gridLayout';
import { formatSpeed } from '../../features/displays/gpsFormats';
import { SPEED_UNIT_SYMBOLS } from '../../features/displays/units';
import { formatDistance, formatDuration } from '../../features/trip/tripFormats';
import { getAverageSpeedMps, type TripTotals } from '../../features/trip/TripTotals';
import { useSetting } from '../../services/useSetting';

import { ResetTripButton } from './ResetTripButton';
import { TripTile } from './TripTile';

function calculateTileSize({ width, height }: Size, tileCount: number): Size {
  const columnCount = width > height ? 2 : 1;
  const rowCount = tileCount / columnCount;
  return {
    width: Math.floor((width - GRID_GAP) / columnCount) - GRID_GAP,
    height: Math.floor((height - CONTROL_SIZE - GRID_GAP) / rowCount) - GRID_GAP,
  };
}

function HeaderActions(): ReactNode {
  const isVoiceActive = useIsVoiceActive();
  return (
    <>
      {isVoiceActive && <ListeningIndicator />}
      <ResetTripButton />
    </>
  );
}

export function TripScreen(): ReactNode {
  const { t } = useLingui();
  const [speedUnit] = useSetting('speedUnit');
  const [language] = useSetting('language');

  function formatSpeedWithUnit(speedMps: number): string {
    return `${formatSpeed(speedMps, speedUnit)} ${SPEED_UNIT_SYMBOLS[speedUnit]}`;
  }

  const tiles: { caption: string; formatValue: (totals: TripTotals) => string }[] = [
    { caption: t`Distance`, formatValue: (totals) => formatDistance(totals.distanceM, speedUnit, language) },
    { caption: t`Driving time`, formatValue: (totals) => formatDuration(totals.drivingTimeMs) },
    { caption: t`Average speed`, formatValue: (totals) => formatSpeedWithUnit(getAverageSpeedMps(totals)) },
    { caption: t`Top speed`, formatValue: (totals) => formatSpeedWithUnit(totals.topSpeedMps) },
  ];
  const tileSize = calculateTileSize(useSafeAreaSize(), tiles.length);

  return (
    <SetupScreenFrame header={<SetupHeader title={t`Trip`} action={<HeaderActions />} />}>
      <View style={styles.grid}>
        {tiles.map((tile) => (
          <TripTile key={tile.caption} {...tile} size={tileSize} />
        ))}
      </View>
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    alignContent: 'space-evenly',
  },
});
