import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { isDrivingScreen } from '../../features/navigation/createNavigationService';
import type { Notice } from '../../features/notices/Notice';
import { useServices } from '../../services/ServicesContext';
import { PressableArea } from '../controls/PressableArea';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { useIsVoiceActive } from '../state/useIsVoiceActive';
import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, MAX_POPUP_WIDTH, SPACING } from '../theme/tokens';

import { NOTICE_MESSAGES } from './noticeMessages';

function NoticeContent({ notice, keyboardHeight }: { notice: Notice; keyboardHeight: number }): ReactNode {
  const { t, i18n } = useLingui();
  const { navigation, notices } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isOverTopBar = useStore(navigation.store, (state) => isDrivingScreen(state.screenKind));
  const position = isOverTopBar ? { top: insets.top } : { bottom: insets.bottom + keyboardHeight + SPACING.md };
  const isOverVoiceBar = useIsVoiceActive() && isOverTopBar;
  const { text, actionLabel } = NOTICE_MESSAGES[notice.code];

  return (
    <View
      testID="notice-banner"
      style={[
        styles.container,
        isOverVoiceBar && styles.besideStopButton,
        position,
        { left: insets.left, right: insets.right },
      ]}
    >
      <View style={[styles.banner, { backgroundColor: palette.badge }]}>
        <Pressable role="alert" aria-live="polite" onPress={notices.dismissNotice} style={styles.message}>
          <AppText variant="emphasis" color="badgeText">
            {i18n.t({ ...text, values: notice.values })}
          </AppText>
        </Pressable>
        {notice.onAction && actionLabel && (
          <PressableArea onPress={notices.runNoticeAction} style={styles.action}>
            <AppText variant="emphasis" color="badgeText" style={styles.actionLabel}>
              {t(actionLabel)}
            </AppText>
          </PressableArea>
        )}
      </View>
    </View>
  );
}

/** Shows the current notice: over the top bar on driving screens, where it covers no button, and otherwise at the bottom. */
export function NoticeBanner(): ReactNode {
  const notice = useStore(useServices().notices.store, (state) => state.notice);
  const keyboardHeight = useKeyboardHeight();
  return notice && <NoticeContent notice={notice} keyboardHeight={keyboardHeight} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'center', paddingHorizontal: SPACING.sm, pointerEvents: 'box-none' },
  besideStopButton: { paddingRight: '25%' },
  banner: {
    width: '100%',
    maxWidth: MAX_POPUP_WIDTH,
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS.tile,
    overflow: 'hidden',
  },
  message: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
