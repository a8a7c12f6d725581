import { noop } from 'es-toolkit/function';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { WidgetView, WidgetViewProps } from '../../src/platform/WidgetHost';

import { WIDGET_PROVIDERS, type FakeWidgetHost } from './createFakeWidgetHost';

/** Returns a view that names its provider and, like a real widget, consumes taps. A long press is no tap. */
export function createFakeWidgetView(widgetHost: FakeWidgetHost): WidgetView {
  return function FakeWidgetView({ widgetId }: WidgetViewProps): ReactNode {
    const [tapCount, setTapCount] = useState(0);
    const boundComponentName = widgetHost.store.getState().bindings[widgetId];
    const provider = WIDGET_PROVIDERS.find(({ componentName }) => componentName === boundComponentName);

    return (
      provider && (
        <Pressable onPress={() => setTapCount(tapCount + 1)} onLongPress={noop} style={styles.widget}>
          <Text style={[styles.text, styles.title]}>{provider.name} widget</Text>
          <Text style={styles.text}>Taps: {tapCount}</Text>
        </Pressable>
      )
    );
  };
}

const styles = StyleSheet.create({
  widget: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#24555A' },
  text: { color: '#FFFFFF', textAlign: 'center' },
  title: { fontSize: 18, fontWeight: '500' },
});
