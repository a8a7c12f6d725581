import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { useButtonLabel } from '../../../components/button-face/useButtonLabel';
import { OptionalContent } from '../../../components/layout/OptionalContent';
import { AppText } from '../../../components/text/AppText';
import { Surface, usePalette } from '../../../components/theme/PaletteProvider';
import { CORNER_RADIUS, SPACING } from '../../../components/theme/tokens';
import type { Frame } from '../../../features/buttons/gridLayout';
import type { WidgetButton } from '../../../features/widgets/WidgetButton';
import { WIDGET_LABEL_HEIGHT } from '../../../features/widgets/widgetLayout';
import { useServices } from '../../../services/ServicesContext';

import { DragHandle } from './drag/DragHandle';
import { Tile } from './Tile';
import { EDITOR_DELAY_MS, useOpenEditor } from './useOpenEditor';

/** In dp. */
const GRIP_SIZE = 18;

interface Props {
  button: WidgetButton;
  frame: Frame;
  /** Null leaves the widget's area empty. */
  widgetId: number | null;
}

/**
 * A widget above its label. The widget keeps its taps. Gesture Handler sees each touch before the widget does, so a
 * long press still opens the editor, and the widget then receives a cancellation.
 */
export function LiveWidgetTile({ button, frame, widgetId }: Props): ReactNode {
  const { buttonActions, platform } = useServices();
  const palette = usePalette('tile');
  const label = useButtonLabel(button);
  const { openEditor, accessibilityProps } = useOpenEditor(button);
  const longPress = useLongPressGesture({
    testID: `widget-long-press-${button.id}`,
    minDuration: EDITOR_DELAY_MS,
    runOnJS: true,
    onActivate: openEditor,
  });

  return (
    <DragHandle buttonId={button.id} frame={frame} handleHeight={WIDGET_LABEL_HEIGHT}>
      <View style={[styles.tile, { backgroundColor: palette.button }]}>
        <GestureDetector gesture={longPress}>
          <View style={styles.widgetArea}>
            {widgetId !== null && (
              <OptionalContent>
                <platform.WidgetView widgetId={widgetId} />
              </OptionalContent>
            )}
          </View>
        </GestureDetector>
        <View style={styles.labelArea}>
          <Tile
            accessibilityLabel={label || button.action.name}
            {...accessibilityProps}
            onPress={() => void buttonActions.pressButton(button)}
          >
            <View style={styles.labelContent}>
              <GripHorizontal color={palette.secondaryText} size={GRIP_SIZE} />
              <Surface name="tile">
                <AppText variant="emphasis" allowFontScaling={false} numberOfLines={1} style={styles.label}>
                  {label}
                </AppText>
              </Surface>
            </View>
          </Tile>
        </View>
      </View>
    </DragHandle>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: CORNER_RADIUS.tile, overflow: 'hidden' },
  widgetArea: { flex: 1 },
  labelArea: { height: WIDGET_LABEL_HEIGHT },
  labelContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
