import type { ComponentType } from 'react';

/** The colour of a bar's icons. The bars themselves are transparent. */
export type SystemBarStyle = 'light' | 'dark';

export interface SystemBarsProps {
  statusBarStyle: SystemBarStyle;
  navigationBarStyle: SystemBarStyle;
}

/** Styles Android's status and navigation bars while it is mounted. It draws nothing. */
export type SystemBars = ComponentType<SystemBarsProps>;
