import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { usePalette } from '../theme/PaletteProvider';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

import { FittedTitle } from './FittedTitle';
import { TopBarFrame } from './TopBarFrame';
import { useSafeAreaSize } from './useSafeAreaSize';

/** In sp. */
const TITLE_FONT_SIZE = 22;

/** In dp. It keeps the preview next to the sections on a tablet. */
const MAX_WIDTH_WITH_PREVIEW = 920;

interface FrameProps extends PropsWithChildren {
  /** Fills the top bar beside the Back button. */
  header: ReactNode;
}

/** A top bar with Back, above content that stays clear of the system bars and the keyboard. It does not scroll. */
export function SetupScreenFrame({ header, children }: FrameProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const palette = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the navigation bar, for which the content already has padding.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <TopBarFrame>
        <IconButton icon={ArrowLeft} label={t`Back`} onPress={() => navigation.goBack()} />
        {header}
      </TopBarFrame>
      <View style={[styles.fill, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface HeaderProps {
  title: string;
  /** A button at the end of the top bar, where the keyboard never covers it. */
  action?: ReactNode;
}

export function SetupHeader({ title, action }: HeaderProps): ReactNode {
  return (
    <>
      <View style={styles.title}>
        <FittedTitle role="heading" maxFontSize={TITLE_FONT_SIZE}>
          {title}
        </FittedTitle>
      </View>
      {action}
    </>
  );
}

interface Props extends HeaderProps, PropsWithChildren {
  /** Stays in view while the sections scroll: above them in portrait, beside them in landscape. */
  preview?: ReactNode;
}

/** The usual set-up screen: a title above a scrolling column of sections. */
export function SetupScreen({ title, action, preview, children }: Props): ReactNode {
  const { width, height } = useSafeAreaSize();
  return (
    <SetupScreenFrame header={<SetupHeader title={title} action={action} />}>
      <View style={[styles.fill, Boolean(preview) && width > height && styles.row]}>
        {preview && <View style={styles.preview}>{preview}</View>}
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.fill} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { width: '100%', maxWidth: MAX_WIDTH_WITH_PREVIEW, alignSelf: 'center', flexDirection: 'row' },
  preview: { alignItems: 'center', justifyContent: 'center', padding: SPACING.md, overflow: 'hidden' },
  title: { flex: 1, marginHorizontal: SPACING.sm },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
});
