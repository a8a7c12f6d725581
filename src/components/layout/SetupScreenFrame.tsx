import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { usePalette } from '../theme/PaletteProvider';

import { TopBarFrame } from './TopBarFrame';

interface Props extends PropsWithChildren {
  /** Fills the top bar beside the Back button. */
  header: ReactNode;
}

/** A top bar with Back, above content that stays clear of the system bars and the keyboard. It does not scroll. */
export function SetupScreenFrame({ header, children }: Props): ReactNode {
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
