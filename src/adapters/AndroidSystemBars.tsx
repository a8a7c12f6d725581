import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import type { SystemBarsProps } from '../platform/SystemBars';

export function AndroidSystemBars({ statusBarStyle, navigationBarStyle }: SystemBarsProps): ReactNode {
  // expo-navigation-bar skips the style that it set last, even if that was on another activity. Setting both styles
  // brings a new activity in line with that cache before `NavigationBar` applies its prop at the end of the frame.
  useEffect(() => {
    NavigationBar.setStyle('dark');
    NavigationBar.setStyle('light');
  }, []);

  return (
    <>
      <StatusBar style={statusBarStyle} />
      <NavigationBar style={navigationBarStyle} />
    </>
  );
}
