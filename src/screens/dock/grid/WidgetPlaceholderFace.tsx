import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FACE_PADDING } from '../../../components/button-face/faceLayout';
import { useFaceLayout } from '../../../components/button-face/useFaceLayout';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../components/theme/PaletteProvider';
import type { Size } from '../../../features/buttons/gridLayout';
import type { WidgetButton } from '../../../features/widgets/WidgetButton';
import type { WidgetStatus } from '../../../features/widgets/widgetStatus';

type PlaceholderStatus = Exclude<WidgetStatus, 'ready' | 'loading'>;

const REASONS: Record<PlaceholderStatus, { Icon: LucideIcon; text: MessageDescriptor }> = {
  proRequired: { Icon: Lock, text: msg`Needs Pro` },
  proUnverified: { Icon: CloudOff, text: msg`Connect once` },
  phoneLocked: { Icon: EyeOff, text: msg`Unlock to show` },
  unbound: { Icon: RefreshCw, text: msg`Tap to set up` },
  providerMissing: { Icon: CircleQuestionMark, text: msg`Not installed` },
};

/** In dp. */
const REASON_LINE_HEIGHT = 18;
const MIN_ICON_SIZE = 20;

interface Props {
  button: WidgetButton;
  status: PlaceholderStatus;
  tileSize: Size;
}

/** Names a widget, even one with an empty label, and says why it is not shown. */
export function WidgetPlaceholderFace({ button, status, tileSize }: Props): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const name = button.label || button.action.name;
  const { imageSize, labelFontSize, labelLineHeight } = useFaceLayout(name, tileSize);
  const freeHeight = tileSize.height - 2 * FACE_PADDING - labelLineHeight - 2 * REASON_LINE_HEIGHT;
  const { Icon, text } = REASONS[status];

  return (
    <View style={styles.face}>
      {freeHeight >= MIN_ICON_SIZE && (
        <Icon color={palette.secondaryText} size={Math.min(imageSize, freeHeight)} strokeWidth={1.6} />
      )}
      <AppText
        variant="driving"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: labelFontSize, lineHeight: labelLineHeight }}
      >
        {name}
      </AppText>
      <AppText color="accent" allowFontScaling={false} numberOfLines={2} style={styles.reason}>
        {t(text)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: FACE_PADDING, pointerEvents: 'none' },
  reason: { fontSize: 16, lineHeight: REASON_LINE_HEIGHT, textAlign: 'center' },
});
