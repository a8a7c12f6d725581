import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopBarFrame } from '../../../components/layout/TopBarFrame';

import { DockMenu } from './DockMenu';
import { DockModeIndicator } from './DockModeIndicator';
import { LocationStatus } from './LocationStatus';
import { PageDots } from './PageDots';

export function TopBar(): ReactNode {
  return (
    <TopBarFrame>
      <View style={styles.status}>
        <LocationStatus />
      </View>
      <DockModeIndicator />
      <PageDots />
      <DockMenu />
    </TopBarFrame>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, alignItems: 'flex-start' },
});
