import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { SystemBarsProps } from '../platform/SystemBars';

/** Uses the components, because `NavigationBar.setStyle` skips a style that it has set on a destroyed activity. */
export function AndroidSystemBars({ statusBarStyle, navigationBarStyle }: SystemBarsProps): ReactNode {
  return (
    <>
      <StatusBar style={statusBarStyle} />
      <NavigationBar style={navigationBarStyle} />
    </>
  );
}
