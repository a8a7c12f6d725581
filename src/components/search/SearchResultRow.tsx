import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../controls/PressableArea';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

/** In dp. A fixed height lets the list position rows without measuring them. */
export const RESULT_ROW_HEIGHT = 68;

/** In dp. */
export const RESULT_ICON_SIZE = 40;

const MAX_FONT_SCALE = 1.5;

interface Props {
  icon: ReactNode;
  name: string;
  description?: string;
  onPress: () => void;
}

export function SearchResultRow({ icon, name, description, onPress }: Props): ReactNode {
  return (
    <PressableArea onPress={onPress} style={styles.row}>
      {icon}
      <View style={styles.texts}>
        <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {description}
          </AppText>
        )}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    height: RESULT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1 },
});
