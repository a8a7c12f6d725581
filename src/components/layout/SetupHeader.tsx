import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';

import { FittedTitle } from './FittedTitle';

/** In sp. */
const TITLE_FONT_SIZE = 22;

export interface SetupHeaderProps {
  title: string;
  /** A button at the end of the top bar, where the keyboard never covers it. */
  action?: ReactNode;
}

export function SetupHeader({ title, action }: SetupHeaderProps): ReactNode {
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

const styles = StyleSheet.create({
  title: { flex: 1, marginHorizontal: SPACING.sm },
});
