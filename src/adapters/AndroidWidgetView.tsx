import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NativeWidgetView } from '../../modules/car-dock/src/NativeWidgetView';
import type { WidgetViewProps } from '../platform/WidgetHost';

export function AndroidWidgetView({ widgetId }: WidgetViewProps): ReactNode {
  return <NativeWidgetView widgetId={widgetId} style={StyleSheet.absoluteFill} />;
}
